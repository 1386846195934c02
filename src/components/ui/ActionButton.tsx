import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSheet } from "@/src/hooks/useSheet";
import type { Palette } from "@/src/styles/theme/palette";
import { GAP, RADIUS } from "@/src/styles/theme/scale";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export function ActionButton({
  label,
  onPress,
  quiet,
}: {
  label: string;
  onPress(): void;
  quiet?: boolean;
}): ReactElement {
  const sheet = useSheet(sheetFor);
  return (
    <Touchable onPress={onPress} style={[sheet.button, !quiet && sheet.filled]}>
      <AppText bold style={quiet ? sheet.quietLabel : sheet.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const sheetFor = (palette: Palette) =>
  StyleSheet.create({
    button: {
      justifyContent: "center",
      paddingHorizontal: GAP.l,
      borderRadius: RADIUS.m,
      borderWidth: 1,
      borderColor: palette.accent,
    },
    filled: { backgroundColor: palette.accent },
    label: { color: palette.onAccent, textAlign: "center" },
    quietLabel: { color: palette.accent, textAlign: "center" },
  });
