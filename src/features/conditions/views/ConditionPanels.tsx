import { quoteOf, type Port } from "@border-wait/rules";
import { CloudIcon } from "phosphor-react-native/src/icons/Cloud";
import { CloudFogIcon } from "phosphor-react-native/src/icons/CloudFog";
import { CloudLightningIcon } from "phosphor-react-native/src/icons/CloudLightning";
import { CloudRainIcon } from "phosphor-react-native/src/icons/CloudRain";
import { SnowflakeIcon } from "phosphor-react-native/src/icons/Snowflake";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/ui/AppText";
import { Panel } from "@/src/components/ui/Panel";
import { Row } from "@/src/components/ui/Row";
import { usePalette } from "@/src/contexts/PaletteContext";
import { useRate, useWeather } from "../useConditions";

const SKIES = [
  {
    name: "storm",
    pattern: /storm|thunder|tormenta/i,
    Icon: CloudLightningIcon,
  },
  { name: "snow", pattern: /snow|sleet|nieve/i, Icon: SnowflakeIcon },
  { name: "wet", pattern: /rain|drizzle|shower|lluvi/i, Icon: CloudRainIcon },
  { name: "fog", pattern: /fog|mist|haze|niebla/i, Icon: CloudFogIcon },
  { name: "cloudy", pattern: /cloud|overcast|nub/i, Icon: CloudIcon },
  { name: "clear", pattern: /clear|sun|despejado|sol/i, Icon: SunIcon },
];

export function ConditionPanels({ port }: { port: Port }): ReactElement {
  const { t } = useTranslation();
  const { text } = usePalette();
  const weather = useWeather(port);
  const rate = useRate(quoteOf(port));
  const sky = SKIES.find(({ pattern }) =>
    pattern.test(weather?.condition ?? ""),
  );
  return (
    <>
      {weather && (
        <Panel title={t("conditions.weather")}>
          <Row wrap>
            {sky && <sky.Icon size={32} color={text} />}
            <AppText variant="title">{weather.figure}</AppText>
            <AppText>
              {sky ? t(`conditions.${sky.name}`) : weather.condition} ·{" "}
              {t("conditions.rain", { percent: weather.rainChancePct })}
            </AppText>
          </Row>
          <AppText variant="caption" muted>
            {weather.caveat}
          </AppText>
        </Panel>
      )}
      {rate && (
        <Panel title={t("conditions.rate")}>
          <AppText variant="title">{rate.figure}</AppText>
          <AppText variant="caption" muted>
            {rate.caveat}
          </AppText>
        </Panel>
      )}
    </>
  );
}
