import type { WidgetSubject } from "@border-wait/rules";
import { getCalendars } from "expo-localization";
import { useMemo } from "react";
import { usePreferences } from "@/src/hooks/usePreferences";
import { useFavourites } from "./useFavourites";

/** What the widget is about: the first favourite, in the preferred lane. */
export function useWidgetSubject(): WidgetSubject | null {
  const port = useFavourites(({ ports }) => ports[0]);
  const { mode, lane, language } = usePreferences();
  const phoneZone = getCalendars()[0]?.timeZone;
  return useMemo(
    () =>
      port
        ? { port, mode, lane, language, timeZone: phoneZone ?? port.timeZone }
        : null,
    [port, mode, lane, language, phoneZone],
  );
}
