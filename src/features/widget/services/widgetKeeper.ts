import { REFRESH_EVERY, widgetCardShape } from "@border-wait/rules";
import type { BackendClient } from "@/src/configs/api/client";
import { newerCard, parseState, type WidgetState } from "./widgetState";

/** What each system provides: a place for the state, and the widgets that draw it. */
export interface HomeScreen {
  load(): Promise<string | null>;
  save(state: string): Promise<void>;
  redraw(state: WidgetState | undefined): Promise<void>;
  hasWidget(): Promise<boolean>;
}

export interface WidgetKeeper {
  read(): Promise<WidgetState | undefined>;
  /** Takes the app's state, and redraws only if that changes anything. */
  accept(offered: WidgetState): Promise<void>;
  /** Fetches a card unless the kept one is recent. On failure the kept one stays. */
  refresh(): Promise<void>;
  /** For the background task: works only while a widget is placed and its card is due. */
  topUp(): Promise<void>;
}

export function createWidgetKeeper(
  homeScreen: HomeScreen,
  client: BackendClient,
  clock: () => number,
): WidgetKeeper {
  let lastChange: Promise<unknown> = Promise.resolve();
  let fetching: Promise<void> | undefined;

  const read = async () => parseState(await homeScreen.load());

  /** One at a time, so that the app and a task never overwrite each other. */
  function change(
    next: (kept: WidgetState | undefined) => WidgetState | undefined,
  ): Promise<void> {
    const done = lastChange.then(async () => {
      const kept = await read();
      const state = next(kept);
      if (JSON.stringify(state) === JSON.stringify(kept)) return;
      await homeScreen.save(JSON.stringify(state));
      await homeScreen.redraw(state);
    });
    lastChange = done.catch(() => undefined);
    return done;
  }

  function isYoungerThan(
    state: WidgetState | undefined,
    limit: number,
  ): boolean {
    if (!state?.card) return false;
    // Either way round: a phone whose clock is behind must still refresh.
    return Math.abs(clock() - Date.parse(state.card.fetchedAt)) < limit;
  }

  async function fetchCard(): Promise<void> {
    const asked = await read();
    if (!asked?.url || isYoungerThan(asked, REFRESH_EVERY.waits)) return;
    const card = await client
      .get(asked.url, widgetCardShape)
      .catch(() => undefined);
    // The user may have chosen another crossing while the request was out.
    await change((kept) =>
      kept && kept.url === asked.url
        ? { ...kept, card: newerCard(kept.card, card) }
        : kept,
    );
  }

  function refresh(): Promise<void> {
    fetching ??= fetchCard().finally(() => {
      fetching = undefined;
    });
    return fetching;
  }

  return {
    read,
    refresh,
    accept: (offered) =>
      change((kept) =>
        kept?.url === offered.url
          ? { ...offered, card: newerCard(kept?.card, offered.card) }
          : offered,
      ),
    async topUp() {
      if (!(await homeScreen.hasWidget())) return;
      const state = await read();
      if (!state?.url || isYoungerThan(state, REFRESH_EVERY.widget)) return;
      await refresh();
      // With no new card, the old one may still be due to turn grey.
      const after = await read();
      if (after?.card?.fetchedAt === state.card?.fetchedAt)
        await homeScreen.redraw(after);
    },
  };
}
