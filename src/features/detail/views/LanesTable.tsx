import {
  LANES,
  LANE_NAMES,
  TRAVEL_MODES,
  isLive,
  viewLane,
  type LaneChoice,
} from "@border-wait/rules";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/src/components/ui/AppText";
import { Panel } from "@/src/components/ui/Panel";
import { Touchable } from "@/src/components/ui/Touchable";
import { WaitChip } from "@/src/components/ui/WaitChip";
import type { LaneReport } from "@/src/features/waits/useLaneReport";
import { useSheet } from "@/src/hooks/useSheet";
import { useWording } from "@/src/hooks/useWording";
import type { Palette } from "@/src/styles/theme/palette";
import { GAP, RADIUS } from "@/src/styles/theme/scale";

/** A tap on a cell makes the rest of the screen about that lane. */
export function LanesTable({
  report,
  onChoose,
}: {
  report: LaneReport;
  onChoose(choice: LaneChoice): void;
}): ReactElement {
  const sheet = useSheet(sheetFor);
  const { t } = useWording();
  const { port, snapshot, now, view: shown } = report;
  return (
    <Panel title={t("detail.lanes")}>
      {TRAVEL_MODES.map((mode) => (
        <View key={mode} role="radiogroup" aria-label={t(`settings.${mode}`)}>
          <AppText variant="small" bold>
            {t(`settings.${mode}`)}
          </AppText>
          <View style={sheet.cells}>
            {LANES.map((lane) => {
              const view = viewLane(snapshot, port, { mode, lane }, now);
              const chosen = mode === shown.mode && lane === shown.lane;
              return (
                <Touchable
                  key={lane}
                  role="radio"
                  aria-checked={chosen}
                  onPress={() => onChoose({ mode, lane })}
                  style={[sheet.cell, chosen && sheet.chosen]}
                >
                  <AppText variant="caption">{LANE_NAMES[lane]}</AppText>
                  <WaitChip view={view} narrow />
                  {view.outdated && (
                    <AppText variant="caption" bold>
                      {t("detail.old")}
                    </AppText>
                  )}
                  {isLive(view) && view.lanesOpen !== null && (
                    <AppText variant="caption" muted>
                      {t("detail.lanesOpen", { lanes: view.lanesOpen })}
                    </AppText>
                  )}
                </Touchable>
              );
            })}
          </View>
        </View>
      ))}
      {port.border === "CA-US" && (
        <AppText variant="caption" muted>
          {t("detail.nexus")}
        </AppText>
      )}
    </Panel>
  );
}

const sheetFor = (palette: Palette) =>
  StyleSheet.create({
    cells: { flexDirection: "row", flexWrap: "wrap" },
    cell: {
      flexGrow: 1,
      minWidth: "33%",
      alignItems: "center",
      gap: GAP.xs,
      paddingVertical: GAP.s,
      borderRadius: RADIUS.m,
      borderWidth: 1,
      borderColor: palette.card,
    },
    chosen: { borderColor: palette.accent },
  });
