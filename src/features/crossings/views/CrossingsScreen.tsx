import {
  BORDERS,
  PORTS,
  formatLane,
  isLive,
  viewLane,
  type Port,
} from "@border-wait/rules";
import { useDeferredValue, useState, type ReactElement } from "react";
import { SectionList, StyleSheet, TextInput, View } from "react-native";
import { AppText } from "@/src/components/ui/AppText";
import { usePalette } from "@/src/contexts/PaletteContext";
import { WaitsScreen } from "@/src/features/waits/views/WaitsScreen";
import { usePreferences } from "@/src/hooks/usePreferences";
import { useSheet } from "@/src/hooks/useSheet";
import { useWaits } from "@/src/hooks/useWaits";
import { useWording } from "@/src/hooks/useWording";
import { FONT } from "@/src/styles/theme/fonts";
import type { Palette } from "@/src/styles/theme/palette";
import { GAP, RADIUS, TEXT_SIZE, TOUCH } from "@/src/styles/theme/scale";
import { searchCrossings } from "../services/search";
import { CrossingRow } from "./CrossingRow";

const STATE_ORDER = ["wait", "no_data", "closed", "na", "unreported"];

const REGIONS = BORDERS.flatMap((border) => {
  const ports = PORTS.filter((port) => port.border === border);
  return [...new Set(ports.map((port) => port.region))].map((region) => ({
    border,
    region,
    ports: ports.filter((port) => port.region === region),
  }));
});

export default function CrossingsScreen(): ReactElement {
  const sheet = useSheet(sheetFor);
  const { muted } = usePalette();
  const { t, language } = useWording();
  const { mode, lane } = usePreferences();
  const { snapshot, now } = useWaits();
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed).trim();

  const viewOf = (port: Port) => viewLane(snapshot, port, { mode, lane }, now);
  const usefulness = (port: Port): number => {
    const view = viewOf(port);
    return Number(isLive(view)) - STATE_ORDER.indexOf(view.state);
  };
  const sections = query
    ? [{ key: "found", title: "", data: searchCrossings(query) }].filter(
        ({ data }) => data.length > 0,
      )
    : REGIONS.map(({ border, region, ports }) => ({
        key: border + region,
        title: `${t(`crossings.${border}`)} · ${t(`regions.${region}`)}`,
        data: [...ports].sort((a, b) => usefulness(b) - usefulness(a)),
      }));

  return (
    <WaitsScreen title={t("tabs.crossings")}>
      <View style={sheet.top}>
        <TextInput
          aria-label={t("crossings.search")}
          placeholder={t("crossings.search")}
          placeholderTextColor={muted}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          style={sheet.search}
        />
        <AppText variant="caption" muted>
          {formatLane({ mode, lane }, language)}
        </AppText>
      </View>
      <SectionList
        sections={sections}
        keyExtractor={(port) => port.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={16}
        windowSize={7}
        renderSectionHeader={({ section }) =>
          section.title ? (
            <AppText
              role="heading"
              aria-level={2}
              variant="small"
              bold
              style={sheet.section}
            >
              {section.title}
            </AppText>
          ) : null
        }
        renderItem={({ item }) => (
          <CrossingRow port={item} view={viewOf(item)} />
        )}
        ListEmptyComponent={
          <AppText muted style={sheet.top}>
            {t("crossings.none")}
          </AppText>
        }
      />
    </WaitsScreen>
  );
}

const sheetFor = (palette: Palette) =>
  StyleSheet.create({
    top: { gap: GAP.s, paddingHorizontal: GAP.m, paddingTop: GAP.m },
    search: {
      minHeight: TOUCH,
      paddingHorizontal: GAP.m,
      borderRadius: RADIUS.m,
      backgroundColor: palette.raised,
      color: palette.text,
      fontFamily: FONT.medium,
      fontSize: TEXT_SIZE.body,
    },
    section: {
      paddingHorizontal: GAP.m,
      paddingTop: GAP.m,
      paddingBottom: GAP.xs,
      color: palette.accent,
      backgroundColor: palette.page,
    },
  });
