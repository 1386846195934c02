import type { Client } from "pg";
import { isPostgresUrl } from "../settings.ts";
import { POSTGRES_TIMEOUTS } from "./connect.ts";

const POLLER_LOCK = 0x62_77_74; // "bwt"
/** PostgreSQL frees the lock of a server that hangs, or whose machine vanishes, after this long. */
const SILENCE_ALLOWED = "60s";

/** Decides which of the servers on one database polls CBP. */
export interface Leadership {
  readonly held: boolean;
  /** Takes the lead if it is free, or confirms it. Must be called every few seconds. */
  renew(): Promise<void>;
  close(): Promise<void>;
}

const soleServer: Leadership = {
  held: true,
  renew: async () => undefined,
  close: async () => undefined,
};

/** An advisory lock belongs to one connection, so this keeps its own, outside the pool. */
class AdvisoryLock implements Leadership {
  held = false;
  private client?: Client;

  constructor(private readonly connectionString: string) {}

  async renew(): Promise<void> {
    try {
      const client = this.client ?? (await this.connect());
      const { rows } = await client.query<{ held: boolean }>(
        this.held
          ? "select true as held"
          : `select pg_try_advisory_lock(${POLLER_LOCK}) as held`,
      );
      this.held = rows[0]?.held ?? false;
    } catch (error) {
      await this.close();
      throw error;
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.held = false;
    this.client = undefined;
    await client?.end();
  }

  private async connect(): Promise<Client> {
    const { default: pg } = await import("pg");
    const client = new pg.Client({
      connectionString: this.connectionString,
      ...POSTGRES_TIMEOUTS,
    });
    this.client = client;
    client.on("error", () => {
      if (this.client === client) void this.close();
    });
    await client.connect();
    await client.query(`set idle_session_timeout = '${SILENCE_ALLOWED}'`);
    return client;
  }
}

export function leadershipFor(databaseUrl: string): Leadership {
  return isPostgresUrl(databaseUrl)
    ? new AdvisoryLock(databaseUrl)
    : soleServer;
}
