"use no memo";
// The library calls these components as plain functions: no hooks, fragments or null.
import {
  widgetLookAt,
  type WidgetCard,
  type WidgetLook,
} from "@border-wait/rules";
import { getLocales } from "expo-localization";
import {
  FlexWidget,
  TextWidget,
  type ColorProp,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";
import { PALETTES, TONE_PAINT, type Palette } from "@/src/styles/theme/palette";
import { GAP, RADIUS, TEXT_SIZE } from "@/src/styles/theme/scale";
import { unchosenState, type WidgetState } from "../services/widgetState";
import { spokenCard } from "./spokenCard";

type Size = Pick<WidgetInfo, "width" | "height">;

/** In dp. Launchers differ, so the layout follows the room given and not the widget's name. */
const WIDE_FROM = 240;
const TALL_FROM = 190;

interface LineProps {
  text: string;
  color: ColorProp;
  size?: number;
  lines?: number;
  bold?: boolean;
}

function Line({
  text,
  color,
  size = TEXT_SIZE.caption,
  lines = 1,
  bold,
}: LineProps) {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      // A widget cannot scroll: larger text would push out the report's time.
      allowFontScaling={false}
      style={{
        color,
        fontSize: size,
        fontFamily: bold ? "Poppins_700Bold" : "Poppins_500Medium",
      }}
    />
  );
}

interface CardProps {
  card: WidgetCard;
  look: WidgetLook;
  palette: Palette;
  size: Size;
}

function CardFace({ card, look, palette, size }: CardProps) {
  const wide = size.width >= WIDE_FROM;
  const tall = size.height >= TALL_FROM;
  const paint = TONE_PAINT[look.tone];
  const narrowSize = tall ? TEXT_SIZE.title : TEXT_SIZE.body;
  const figureSize = wide ? TEXT_SIZE.display : narrowSize;
  const isFigure = /^\d/.test(card.wait);
  // Short of room, the trend gives way to the advice under it.
  const notes = look.note
    .split("\n")
    .filter(Boolean)
    .slice(wide || tall ? 0 : -1);
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: "match_parent",
        justifyContent: "space-between",
      }}
    >
      <FlexWidget>
        <Line
          text={card.name}
          color={palette.text}
          size={TEXT_SIZE.small}
          bold
        />
        <Line text={card.lane} color={palette.muted} lines={tall ? 2 : 1} />
      </FlexWidget>
      <FlexWidget
        style={{
          flexDirection: wide ? "row" : "column",
          alignItems: wide ? "center" : "flex-start",
        }}
      >
        <FlexWidget
          style={{
            backgroundColor: paint.fill,
            borderColor: palette.outline,
            borderWidth: 1,
            borderRadius: RADIUS.m,
            paddingHorizontal: GAP.s,
            marginRight: wide ? GAP.m : 0,
          }}
        >
          <Line
            text={card.wait}
            color={paint.ink}
            size={isFigure ? figureSize : TEXT_SIZE.body}
            bold
          />
        </FlexWidget>
        <FlexWidget>
          {notes.map((note, index) => (
            <Line
              key={note}
              text={note}
              color={palette.text}
              size={wide ? TEXT_SIZE.small : TEXT_SIZE.caption}
              lines={tall ? 2 : 1}
              bold={index === notes.length - 1}
            />
          ))}
        </FlexWidget>
      </FlexWidget>
      <Line text={card.report} color={palette.muted} />
    </FlexWidget>
  );
}

/** Both looks at once: Android picks one as the phone changes between light and dark. */
export function drawAndroidWidget(
  state: WidgetState | undefined,
  size: Size,
  now: number,
): WidgetRepresentation {
  const { card, link, message } =
    state ??
    unchosenState(getLocales()[0]?.languageCode === "en" ? "en" : "es");
  const inPalette = (palette: Palette) => (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={card ? spokenCard(card, now) : message}
      style={{
        width: "match_parent",
        height: "match_parent",
        justifyContent: "center",
        backgroundColor: palette.card,
        borderRadius: RADIUS.l,
        paddingHorizontal: size.width >= WIDE_FROM ? GAP.m : GAP.s,
        paddingVertical: size.height >= TALL_FROM ? GAP.s : GAP.xs,
      }}
    >
      {card ? (
        <CardFace
          card={card}
          look={widgetLookAt(card, now)}
          palette={palette}
          size={size}
        />
      ) : (
        <Line
          text={message}
          color={palette.text}
          size={TEXT_SIZE.small}
          lines={4}
        />
      )}
    </FlexWidget>
  );
  return { light: inPalette(PALETTES.light), dark: inPalette(PALETTES.dark) };
}
