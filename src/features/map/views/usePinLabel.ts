import { formatDuration, portName } from "@border-wait/rules";
import { useTranslation } from "react-i18next";
import { usePreferences } from "@/src/hooks/usePreferences";
import type { Pin } from "../services/pins";

export function usePinLabel(): (pin: Pin) => string {
  const { t } = useTranslation();
  const language = usePreferences((state) => state.language);
  const noWait = t("map.noLiveWait");
  return ({ port, delayMin }) =>
    `${portName(port, language)}, ${delayMin === null ? noWait : formatDuration(delayMin)}`;
}
