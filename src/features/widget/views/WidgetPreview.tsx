import { widgetLookAt, type WidgetCard } from "@border-wait/rules";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/components/ui/AppText";
import { useSheet } from "@/src/hooks/useSheet";
import { TONE_PAINT, type Palette } from "@/src/styles/theme/palette";
import { GAP, RADIUS } from "@/src/styles/theme/scale";
import { spokenCard } from "./spokenCard";

interface Props {
  card: WidgetCard | undefined;
  /** Shown when there is no card. */
  message: string;
  now: number;
}

/** The medium widget, drawn from the same card as the real ones. */
export function WidgetPreview({ card, message, now }: Props) {
  const sheet = useSheet(sheetFor);
  if (!card) {
    return (
      <View style={sheet.frame} testID="widget-preview">
        <AppText variant="small">{message}</AppText>
      </View>
    );
  }
  const { tone, note } = widgetLookAt(card, now);
  const paint = TONE_PAINT[tone];
  return (
    <View
      style={sheet.frame}
      testID="widget-preview"
      accessible
      role="img"
      aria-label={spokenCard(card, now)}
    >
      <View>
        <AppText variant="body" bold>
          {card.name}
        </AppText>
        <AppText variant="caption" muted>
          {card.lane}
        </AppText>
      </View>
      <View style={sheet.row}>
        <View style={[sheet.chip, { backgroundColor: paint.fill }]}>
          <AppText variant="display" bold style={{ color: paint.ink }}>
            {card.wait}
          </AppText>
        </View>
        {note ? (
          <AppText variant="small" bold style={sheet.note}>
            {note}
          </AppText>
        ) : null}
      </View>
      <AppText variant="caption" muted>
        {card.report}
      </AppText>
    </View>
  );
}

const sheetFor = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      maxWidth: 364,
      minHeight: 150,
      justifyContent: "center",
      gap: GAP.s,
      padding: GAP.m,
      borderRadius: RADIUS.l,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    row: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: GAP.m,
      rowGap: GAP.xs,
    },
    chip: {
      paddingHorizontal: GAP.s,
      paddingVertical: GAP.xs,
      borderRadius: RADIUS.m,
      borderWidth: 1,
      borderColor: palette.outline,
    },
    note: { flexShrink: 1 },
  });
