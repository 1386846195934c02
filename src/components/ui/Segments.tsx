import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSheet } from "@/src/hooks/useSheet";
import type { Palette } from "@/src/styles/theme/palette";
import { RADIUS } from "@/src/styles/theme/scale";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const sheet = useSheet(sheetFor);
  return (
    <View role="radiogroup" aria-label={label} style={sheet.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[sheet.segment, chosen && sheet.chosen]}
          >
            <AppText
              variant={options.length > 3 ? "caption" : "small"}
              style={chosen && sheet.chosenLabel}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const sheetFor = (palette: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      borderRadius: RADIUS.m,
      backgroundColor: palette.raised,
    },
    segment: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.m,
    },
    chosen: { backgroundColor: palette.accent },
    chosenLabel: { color: palette.onAccent },
  });
