import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { GAP } from "@/src/styles/theme/scale";

export function Row({
  spread,
  wrap,
  style,
  ...rest
}: ViewProps & { spread?: boolean; wrap?: boolean }): ReactElement {
  return (
    <View
      style={[sheet.row, spread && sheet.spread, wrap && sheet.wrap, style]}
      {...rest}
    />
  );
}

const sheet = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: GAP.s,
    flexShrink: 1,
  },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap", rowGap: GAP.xs },
});
