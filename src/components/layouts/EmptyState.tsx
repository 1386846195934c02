import { router } from "expo-router";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { AppText } from "@/src/components/ui/AppText";
import { usePalette } from "@/src/contexts/PaletteContext";
import { GAP } from "@/src/styles/theme/scale";

/** Says why there is nothing here, and leads to the list of crossings. */
export function EmptyState({
  title,
  hint,
}: {
  title: string;
  hint: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={sheet.middle}>
      <StarIcon size={56} color={usePalette().accent} />
      <AppText variant="title" style={sheet.centred}>
        {title}
      </AppText>
      <AppText muted style={sheet.centred}>
        {hint}
      </AppText>
      <ActionButton
        label={t("common.seeCrossings")}
        onPress={() => router.navigate("/crossings")}
      />
    </View>
  );
}

const sheet = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.m,
    padding: GAP.m,
  },
  centred: { textAlign: "center" },
});
