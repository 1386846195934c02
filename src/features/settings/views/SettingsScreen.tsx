import {
  LANES_BY_MODE,
  LANE_NAMES,
  LANGUAGES,
  RED_ABOVE_MIN,
  TRAVEL_MODES,
  YELLOW_FROM_MIN,
} from "@border-wait/rules";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Page, PageScroll } from "@/src/components/layouts/Page";
import { AppText } from "@/src/components/ui/AppText";
import { OptionRows } from "@/src/components/ui/OptionRows";
import { Panel } from "@/src/components/ui/Panel";
import { Row } from "@/src/components/ui/Row";
import { Banners } from "@/src/features/waits/views/Banners";
import { showNotice } from "@/src/hooks/useNotice";
import {
  APPEARANCES,
  UNITS,
  changePreferences,
  usePreferences,
  type Preferences,
} from "@/src/hooks/usePreferences";
import { useSheet } from "@/src/hooks/useSheet";
import { TONE_PAINT, type Palette } from "@/src/styles/theme/palette";
import { FavouritesPanel } from "./FavouritesPanel";

const OWN_NAMES = { es: "Español", en: "English" };

export default function SettingsScreen(): ReactElement {
  const sheet = useSheet(sheetFor);
  const { t } = useTranslation();
  const preferences = usePreferences();

  function choice<Name extends keyof Preferences>(
    name: Name,
    values: readonly Preferences[Name][],
    labelOf: (value: Preferences[Name]) => string,
  ): ReactElement {
    return (
      <OptionRows
        label={t(`settings.${name}`)}
        options={values.map((value) => ({ value, label: labelOf(value) }))}
        value={preferences[name]}
        onChange={(value) =>
          void changePreferences({ [name]: value }).catch(() =>
            showNotice(t("common.saveFailed")),
          )
        }
      />
    );
  }

  return (
    <Page title={t("tabs.settings")}>
      <Banners />
      <PageScroll>
        {choice("mode", TRAVEL_MODES, (mode) => t(`settings.${mode}`))}
        {choice(
          "lane",
          LANES_BY_MODE[preferences.mode],
          (lane) => LANE_NAMES[lane],
        )}
        <FavouritesPanel />
        {choice("language", LANGUAGES, (language) => OWN_NAMES[language])}
        {choice("units", UNITS, (units) => `°${units}`)}
        {choice("appearance", APPEARANCES, (appearance) =>
          t(`settings.${appearance}`),
        )}
        <Panel title={t("settings.thresholds")}>
          {Object.entries(TONE_PAINT).map(([tone, { fill }]) => (
            <Row key={tone}>
              <View style={[sheet.swatch, { backgroundColor: fill }]} />
              <AppText variant="small">
                {t(`settings.${tone}`, {
                  low: YELLOW_FROM_MIN,
                  high: RED_ABOVE_MIN,
                })}
              </AppText>
            </Row>
          ))}
        </Panel>
        <Panel title={t("settings.data")}>
          <AppText variant="small" muted>
            {t("settings.attribution")}
          </AppText>
        </Panel>
      </PageScroll>
    </Page>
  );
}

const sheetFor = (palette: Palette) =>
  StyleSheet.create({
    swatch: {
      width: 20,
      height: 20,
      borderRadius: 10,
      borderWidth: 1,
      borderColor: palette.outline,
    },
  });
