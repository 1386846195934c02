import { MINUTE } from "@border-wait/rules";
import type { Clock } from "../clock.ts";
import { messageOf } from "../errors.ts";
import { prepareReply, type PreparedReply } from "../publish/reply.ts";

const RETRY_AFTER = MINUTE;

export interface Cached {
  /** The last good value, kept through failures. */
  reply?: PreparedReply;
  error?: string;
}

interface Entry extends Cached {
  dueAt: number;
  loading?: Promise<Cached>;
}

export interface ReplyCacheParts<Key> {
  load(key: Key, now: number): Promise<unknown>;
  lifetimeMs: number;
  clock: Clock;
  onFailure(message: string): void;
}

/** One upstream call per key and lifetime, however many ask. */
export class ReplyCache<Key> {
  private readonly entries = new Map<Key, Entry>();

  constructor(private readonly parts: ReplyCacheParts<Key>) {}

  get(key: Key): Cached | Promise<Cached> {
    let entry = this.entries.get(key);
    if (!entry) this.entries.set(key, (entry = { dueAt: -Infinity }));
    if (this.parts.clock() < entry.dueAt) return entry;
    return (entry.loading ??= this.refresh(key, entry));
  }

  private async refresh(key: Key, entry: Entry): Promise<Cached> {
    const { load, lifetimeMs, clock, onFailure } = this.parts;
    try {
      entry.reply = prepareReply(await load(key, clock()));
      entry.error = undefined;
    } catch (error) {
      entry.error = messageOf(error);
      onFailure(entry.error);
    }
    entry.dueAt = clock() + (entry.error ? RETRY_AFTER : lifetimeMs);
    entry.loading = undefined;
    return entry;
  }
}
