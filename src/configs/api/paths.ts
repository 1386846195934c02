import type { Quote, WidgetSubject } from "@border-wait/rules";

export const API_PATHS = {
  snapshot: "/snapshot",
  series: (portId: string): string => `/series/${portId}`,
  stats: (portId: string): string => `/stats/${portId}`,
  outlook: (portId: string): string => `/outlook/${portId}`,
  weather: (portId: string): string => `/weather/${portId}`,
  rate: (quote: Quote): string => `/rate?quote=${quote}`,
  widget: ({ port, mode, lane, language, timeZone }: WidgetSubject): string =>
    `/widget/${port.id}?mode=${mode}&lane=${lane}&lang=${language}&tz=${encodeURIComponent(timeZone)}`,
};
