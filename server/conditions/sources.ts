import {
  rateShape,
  toIso,
  weatherShape,
  type Port,
  type Quote,
  type Rate,
  type Weather,
} from "@border-wait/rules";
import { getProperty } from "dot-prop";
import * as v from "valibot";
import { downloadText } from "../download.ts";
import type { ServerSettings } from "../settings.ts";

/** Under the app's 8 s, so that it gets the last value rather than a time-out. */
const DEADLINE_MS = 5000;

const SAMPLE_WEATHER = {
  "MX-US": { tempC: 22, condition: "clear", rainChancePct: 10 },
  "CA-US": { tempC: 8, condition: "cloudy", rainChancePct: 40 },
};
const SAMPLE_RATES: Record<Quote, number> = { MXN: 18.5, CAD: 1.38 };

type Placeholders = Record<string, string | number>;

const numeric = v.union([
  v.number(),
  v.pipe(v.string(), v.trim(), v.decimal(), v.transform(Number)),
]);
const textual = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform(String),
  v.trim(),
);

function fill(template: string, values: Placeholders): string {
  return template.replace(/\{(\w+)\}/g, (whole, name: string) =>
    Object.hasOwn(values, name) ? encodeURIComponent(values[name]!) : whole,
  );
}

/** Errors quote nothing of the reply, which may echo the key. */
async function fetchFields(
  url: string,
  header: string | undefined,
  values: Placeholders,
) {
  const [, name, value] = /^([^:]+):\s*(.*)$/.exec(header ?? "") ?? [];
  const body = await downloadText(fill(url, values), {
    deadlineMs: DEADLINE_MS,
    headers: name ? { [name]: value! } : undefined,
  });
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), body);
  if (!json.success) throw new Error("the source did not answer with JSON");
  return <Value>(
    path: string,
    shape: v.GenericSchema<unknown, Value>,
  ): Value => {
    const field = v.safeParse(
      shape,
      getProperty(json.output, fill(path, values)),
    );
    if (!field.success)
      throw new Error(`the source's reply has no usable value at ${path}`);
    return field.output;
  };
}

function inRange<Value>(
  shape: v.GenericSchema<unknown, Value>,
  value: Value,
): Value {
  const result = v.safeParse(shape, value);
  if (!result.success)
    throw new Error(
      `the source's ${v.getDotPath(result.issues[0])} is out of range`,
    );
  return result.output;
}

export async function loadWeather(
  settings: ServerSettings,
  port: Port,
  now: number,
): Promise<Weather> {
  const known = { portId: port.id, fetchedAt: toIso(now) };
  if (!settings.WEATHER_URL)
    return { ...known, ...SAMPLE_WEATHER[port.border], sample: true };
  const field = await fetchFields(
    settings.WEATHER_URL,
    settings.WEATHER_HEADER,
    { lat: port.lat, lon: port.lon, portId: port.id },
  );
  const temperature = field(settings.WEATHER_TEMP_FIELD, numeric);
  return inRange(weatherShape, {
    ...known,
    tempC:
      settings.WEATHER_TEMP_UNIT === "F"
        ? Math.round(((temperature - 32) * 50) / 9) / 10
        : temperature,
    condition: field(settings.WEATHER_CONDITION_FIELD, textual),
    rainChancePct: Math.round(
      field(settings.WEATHER_RAIN_FIELD, numeric) * settings.WEATHER_RAIN_SCALE,
    ),
  });
}

export async function loadRate(
  settings: ServerSettings,
  quote: Quote,
  now: number,
): Promise<Rate> {
  const known = { base: "USD" as const, quote, fetchedAt: toIso(now) };
  if (!settings.RATE_URL)
    return { ...known, value: SAMPLE_RATES[quote], sample: true };
  const field = await fetchFields(settings.RATE_URL, settings.RATE_HEADER, {
    quote,
  });
  return inRange(rateShape, {
    ...known,
    value: field(settings.RATE_FIELD, numeric),
  });
}
