import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TOUCH } from "@/src/styles/theme/scale";
import { Touchable } from "./Touchable";

export function IconButton({
  label,
  onPress,
  children,
}: PropsWithChildren<{ label: string; onPress(): void }>): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={sheet.button}>
      {children}
    </Touchable>
  );
}

const sheet = StyleSheet.create({
  button: { width: TOUCH, alignItems: "center", justifyContent: "center" },
});
