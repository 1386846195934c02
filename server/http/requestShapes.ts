import {
  LANES,
  LANGUAGES,
  TRAVEL_MODES,
  findPort,
  quoteShape,
  zoneOffset,
  type Port,
} from "@border-wait/rules";
import * as v from "valibot";
import { Problem, quoted } from "./problem.ts";

const choice = <const Options extends readonly string[]>(
  options: Options,
  fallback: Options[number],
) =>
  v.optional(
    v.pipe(
      v.string("must be given once"),
      v.trim(),
      v.toLowerCase(),
      v.picklist(options, `must be one of ${options.join(", ")}`),
    ),
    fallback,
  );

function isTimeZone(name: string): boolean {
  try {
    return (
      /^[a-z][\w/+-]{1,40}$/i.test(name) && Number.isFinite(zoneOffset(0, name))
    );
  } catch {
    return false;
  }
}

export const portParams = v.object({
  portId: v.pipe(v.string(), v.description("A crossing's id, such as 250401")),
});

export const widgetQuery = v.object({
  mode: choice(TRAVEL_MODES, "vehicle"),
  lane: choice(LANES, "standard"),
  lang: choice(LANGUAGES, "es"),
  tz: v.optional(
    v.pipe(
      v.string("must be given once"),
      v.trim(),
      v.check(isTimeZone, "must be a time zone such as America/Tijuana"),
    ),
  ),
});

const QUOTE_RULE = `must be one of ${quoteShape.options.join(", ")}`;

export const rateQuery = v.object(
  {
    quote: v.pipe(
      v.string("must be given once"),
      v.trim(),
      v.toUpperCase(),
      v.picklist(quoteShape.options, QUOTE_RULE),
    ),
  },
  QUOTE_RULE,
);

/** Fastify's validator for a valibot shape. A parameter left empty counts as not given. */
export function validatorOf(
  shape: v.GenericSchema,
): (data: object) => { value: unknown } | { error: Error } {
  return (data) => {
    const given = Object.values(data).includes("")
      ? Object.fromEntries(
          Object.entries(data).filter(([, value]) => value !== ""),
        )
      : data;
    const result = v.safeParse(shape, given);
    if (result.success) return { value: result.output };
    return {
      error: new Problem(
        400,
        "bad_query",
        result.issues
          .map((issue) => `${v.getDotPath(issue)} ${issue.message}`)
          .join("; "),
      ),
    };
  };
}

export function requirePort({ portId }: { portId: string }): Port {
  const port = findPort(portId);
  if (!port)
    throw new Problem(
      404,
      "unknown_port",
      `No crossing has the id ${quoted(portId)}`,
    );
  return port;
}
