import type { FastifyInstance, onSendHookHandler } from "fastify";
import { Counter, Gauge, Registry } from "prom-client";
import { healthShape, type Health } from "../health.ts";
import type { Poller } from "../poller.ts";
import { prepareReply, type PreparedReply } from "../publish/reply.ts";
import { senderCaching } from "./sendPrepared.ts";

const UNCACHED = {
  "cache-control": "no-store",
  "x-content-type-options": "nosniff",
};
/** Scrapes come every few seconds at most; more than that get the same text. */
const METRICS_KEPT_MS = 250;

export interface OperatorParts {
  health(): Health;
  pollTotals: Poller["totals"];
}

/** Counts replies in plain numbers: a labelled metric per request would cost more than the reply. */
function countReplies(app: FastifyInstance): Map<string, number[]> {
  const byRoute = new Map<string, number[]>();
  // A hook for each route knows its name without asking the request for it.
  app.addHook("onRoute", (route) => {
    const byClass = byRoute.get(route.url) ?? [0, 0, 0, 0, 0, 0];
    byRoute.set(route.url, byClass);
    const count: onSendHookHandler = (_, reply, payload, done) => {
      byClass[Math.floor(reply.statusCode / 100)]! += 1;
      done(null, payload);
    };
    route.onSend = [route.onSend ?? [], count].flat();
  });
  return byRoute;
}

function buildRegistry(
  replies: Map<string, number[]>,
  { health, pollTotals }: OperatorParts,
): Registry {
  const registry = new Registry();
  const registers = [registry];
  function gauge(
    name: string,
    help: string,
    read: () => number | boolean | null,
  ): void {
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(Number(read() ?? NaN));
      },
    });
  }
  function counter(
    name: string,
    help: string,
    labelNames: string[],
    read: () => [Record<string, string>, number][],
  ): void {
    new Counter({
      name,
      help,
      labelNames,
      registers,
      collect() {
        this.reset();
        for (const [labels, total] of read()) this.inc(labels, total);
      },
    });
  }

  gauge(
    "border_wait_healthy",
    "1 when /health has no problem",
    () => health().status === "ok",
  );
  gauge(
    "border_wait_database_up",
    "1 when the database works",
    () => health().database === "ok",
  );
  gauge(
    "border_wait_polling",
    "1 on the server that polls CBP",
    () => health().polling,
  );
  gauge(
    "border_wait_snapshot_age_seconds",
    "Since the last good poll",
    () => health().ageSeconds,
  );
  gauge(
    "border_wait_source_age_seconds",
    "Since CBP generated the feed",
    () => health().sourceAgeSeconds,
  );
  gauge(
    "border_wait_unknown_ids",
    "Ids in the feed that are not in the crossing list",
    () => health().unknownIdCount,
  );
  gauge("process_resident_memory_bytes", "Resident memory", () =>
    process.memoryUsage.rss(),
  );
  counter("border_wait_polls_total", "Polls of CBP", ["result"], () => [
    [{ result: "ok" }, pollTotals.ok],
    [{ result: "failed" }, pollTotals.failed],
  ]);
  counter(
    "border_wait_dropped_records_total",
    "Unreadable ports and lanes",
    [],
    () => [[{}, pollTotals.droppedRecords]],
  );
  counter(
    "border_wait_replies_total",
    "HTTP replies",
    ["route", "status"],
    () =>
      [...replies].flatMap(([route, byClass]) =>
        byClass.flatMap((total, digit): [Record<string, string>, number][] =>
          total > 0 ? [[{ route, status: `${digit}xx` }, total]] : [],
        ),
      ),
  );
  return registry;
}

/** Must come before the other routes, whose replies it counts. */
export function addOperatorRoutes(
  app: FastifyInstance,
  parts: OperatorParts,
): void {
  const registry = buildRegistry(countReplies(app), parts);
  const sendDescription = senderCaching(900);
  let scrape: { at: number; text: Promise<string> } | undefined;
  let description: PreparedReply | undefined;

  app.get(
    "/health",
    {
      schema: {
        summary: "The feed's age, and what is wrong",
        response: { 200: healthShape },
      },
    },
    (_, reply) => {
      void reply.headers(UNCACHED).send(parts.health());
    },
  );
  app.get(
    "/metrics",
    { schema: { summary: "Prometheus metrics" } },
    (_, reply) => {
      if (!scrape || performance.now() - scrape.at > METRICS_KEPT_MS)
        scrape = { at: performance.now(), text: registry.metrics() };
      void reply.headers(UNCACHED).type(registry.contentType);
      return scrape.text;
    },
  );
  app.get(
    "/openapi.json",
    { schema: { summary: "This description" } },
    (request, reply) =>
      sendDescription(
        request,
        reply,
        (description ??= prepareReply(app.swagger())),
      ),
  );
}
