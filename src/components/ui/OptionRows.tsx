import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSheet } from "@/src/hooks/useSheet";
import type { Palette } from "@/src/styles/theme/palette";
import { GAP, RADIUS } from "@/src/styles/theme/scale";
import { AppText } from "./AppText";
import { Panel } from "./Panel";
import type { ChoiceProps } from "./Segments";
import { Touchable } from "./Touchable";

export function OptionRows<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const sheet = useSheet(sheetFor);
  return (
    <Panel title={label}>
      <View role="radiogroup" aria-label={label} style={sheet.rows}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[sheet.row, chosen && sheet.chosen]}
            >
              <AppText>{option.label}</AppText>
              <View style={[sheet.dot, chosen && sheet.chosenDot]} />
            </Touchable>
          );
        })}
      </View>
    </Panel>
  );
}

const sheetFor = (palette: Palette) =>
  StyleSheet.create({
    rows: { gap: GAP.s },
    row: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      paddingHorizontal: GAP.m,
      borderRadius: RADIUS.m,
      borderWidth: 1,
      borderColor: palette.hairline,
    },
    chosen: { borderColor: palette.accent },
    dot: {
      width: 20,
      height: 20,
      borderRadius: 10,
      borderWidth: 2,
      borderColor: palette.outline,
    },
    chosenDot: { borderWidth: 6, borderColor: palette.accent },
  });
