import {
  APP_SCHEME,
  WORDS,
  crossingLink,
  makeWidgetCard,
  widgetCardShape,
  type LanguageCode,
  type Snapshot,
  type WidgetCard,
  type WidgetSubject,
} from "@border-wait/rules";
import * as v from "valibot";
import { API_PATHS } from "@/src/configs/api/paths";

/** All that a widget needs while the app is closed. The Swift target decodes the same JSON. */
export const widgetStateShape = v.object({
  /** Where the card is fetched. It also tells one subject from another. Absent with no favourite. */
  url: v.optional(v.string()),
  link: v.string(),
  /** Shown while there is no card. */
  message: v.string(),
  card: v.optional(widgetCardShape),
});

export type WidgetState = v.InferOutput<typeof widgetStateShape>;

export interface HandOver {
  subject: WidgetSubject | null;
  language: LanguageCode;
  snapshot: Snapshot | undefined;
}

const storedShape = v.pipe(v.string(), v.parseJson(), widgetStateShape);

export function parseState(stored: string | null): WidgetState | undefined {
  const parsed = v.safeParse(storedShape, stored);
  return parsed.success ? parsed.output : undefined;
}

export function unchosenState(language: LanguageCode): WidgetState {
  return {
    link: `${APP_SCHEME}://crossings`,
    message: WORDS[language].widget.choose,
  };
}

export function stateFor(
  { subject, language, snapshot }: HandOver,
  serverAddress: string,
): WidgetState {
  if (!subject) return unchosenState(language);
  return {
    url: serverAddress.replace(/\/+$/, "") + API_PATHS.widget(subject),
    link: crossingLink(subject.port.id),
    message: WORDS[language].widget.neverLoaded,
    card: snapshot && makeWidgetCard(snapshot, subject),
  };
}

export function newerCard(
  kept: WidgetCard | undefined,
  offered: WidgetCard | undefined,
): WidgetCard | undefined {
  if (!kept || !offered) return offered ?? kept;
  return Date.parse(offered.fetchedAt) > Date.parse(kept.fetchedAt)
    ? offered
    : kept;
}
