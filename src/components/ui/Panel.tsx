import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSheet } from "@/src/hooks/useSheet";
import type { Palette } from "@/src/styles/theme/palette";
import { GAP, RADIUS } from "@/src/styles/theme/scale";
import { AppText } from "./AppText";

export function Panel({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View style={useSheet(sheetFor).panel}>
      {title !== undefined && (
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const sheetFor = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      gap: GAP.s,
      padding: GAP.m,
      borderRadius: RADIUS.l,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
  });
