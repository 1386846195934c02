import type { Port, Quote, Weather } from "@border-wait/rules";
import { useQuery } from "@tanstack/react-query";
import { QUERIES } from "@/src/configs/query/queries";
import { usePreferences } from "@/src/hooks/usePreferences";
import { useWaits } from "@/src/hooks/useWaits";
import { useWording } from "@/src/hooks/useWording";

export interface Condition {
  figure: string;
  /** Its age, and whether it is only a sample. */
  caveat: string;
}

/** On a weak signal the waits go first; these are asked for once there are some. */
function useAfterWaits(): {
  enabled: boolean;
  caveatOf(value: { fetchedAt: string; sample?: boolean }): string;
} {
  const { snapshot, now } = useWaits();
  const { t, age } = useWording();
  return {
    enabled: snapshot !== undefined,
    caveatOf: ({ fetchedAt, sample }) =>
      (sample ? `${t("conditions.sample")} · ` : "") + age(fetchedAt, now),
  };
}

export function useWeather(port: Port): (Condition & Weather) | undefined {
  const { enabled, caveatOf } = useAfterWaits();
  const units = usePreferences((preferences) => preferences.units);
  const { data } = useQuery({ ...QUERIES.weather(port.id), enabled });
  return (
    data && {
      ...data,
      figure: `${Math.round(units === "F" ? data.tempC * 1.8 + 32 : data.tempC)} °${units}`,
      caveat: caveatOf(data),
    }
  );
}

export function useRate(quote: Quote): Condition | undefined {
  const { enabled, caveatOf } = useAfterWaits();
  const { data } = useQuery({ ...QUERIES.rate(quote), enabled });
  return (
    data && {
      figure: `1 USD = ${data.value.toFixed(2)} ${data.quote}`,
      caveat: caveatOf(data),
    }
  );
}
