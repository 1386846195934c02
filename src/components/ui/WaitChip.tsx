import { formatWait, type LaneView } from "@border-wait/rules";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSheet } from "@/src/hooks/useSheet";
import { useWording } from "@/src/hooks/useWording";
import { TONE_PAINT, type Palette } from "@/src/styles/theme/palette";
import { GAP, RADIUS } from "@/src/styles/theme/scale";
import { AppText } from "./AppText";

/** The colour never stands alone: it holds the minutes or a word, and says when they are old. */
export function WaitChip({
  view,
  large,
  narrow,
}: {
  view: LaneView;
  large?: boolean;
  /** Leaves it to the caller to say that the wait is not current. */
  narrow?: boolean;
}): ReactElement {
  const sheet = useSheet(sheetFor);
  const { language, words } = useWording();
  const { fill, ink } = TONE_PAINT[view.tone];
  const largeVariant = view.state === "wait" ? "wait" : "title";
  return (
    <View
      testID={`chip-${view.tone}`}
      style={[sheet.chip, large && sheet.large, { backgroundColor: fill }]}
    >
      <AppText
        bold
        variant={large ? largeVariant : "small"}
        style={{ color: ink }}
      >
        {formatWait(view, language)}
      </AppText>
      {view.outdated && !narrow && (
        <AppText variant="caption" style={{ color: ink }}>
          {words.outdated}
        </AppText>
      )}
    </View>
  );
}

const sheetFor = (palette: Palette) =>
  StyleSheet.create({
    chip: {
      alignItems: "center",
      paddingHorizontal: GAP.s,
      paddingVertical: GAP.xs,
      borderRadius: RADIUS.s,
      borderWidth: 1,
      borderColor: palette.outline,
    },
    large: { paddingHorizontal: GAP.m, borderRadius: RADIUS.m },
  });
