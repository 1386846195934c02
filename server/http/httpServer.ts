import rateLimit from "@fastify/rate-limit";
import { MINUTE } from "@border-wait/rules";
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from "fastify";
import type { Clock } from "../clock.ts";
import type { Publisher } from "../publish/publisher.ts";
import type { ServerSettings } from "../settings.ts";
import { addConditionRoutes } from "./conditionRoutes.ts";
import { describeAndValidateRoutes } from "./openApi.ts";
import { addOperatorRoutes, type OperatorParts } from "./operatorRoutes.ts";
import { Problem, quoted, sendProblem } from "./problem.ts";
import { addWaitRoutes } from "./waitRoutes.ts";
import { serveWebApp } from "./webApp.ts";

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;
const ADDRESSES_TRACKED = 50_000;

export interface HttpParts extends OperatorParts {
  settings: ServerSettings;
  clock: Clock;
  log: FastifyBaseLogger;
  webRoot: string | undefined;
  publisher: Publisher;
}

async function limitRate(app: FastifyInstance, max: number): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max,
    timeWindow: MINUTE,
    cache: ADDRESSES_TRACKED,
  });
  const check = app.createRateLimit();
  app.addHook("onRequest", (request, reply, done) => {
    const address = request.headers["x-forwarded-for"]
      ? request.ip
      : request.socket.remoteAddress;
    if (LOOPBACK.test(address ?? "")) return done();
    check(request).then((limit) => {
      if (limit.isAllowed || !limit.isExceeded) return done();
      void reply.header("retry-after", limit.ttlInSeconds);
      done(
        new Problem(
          429,
          "too_many_requests",
          `More than ${max} requests a minute came from this address`,
        ),
      );
    }, done);
  });
}

export async function buildHttpServer(
  parts: HttpParts,
): Promise<FastifyInstance> {
  const { settings, clock, log } = parts;
  const app = Fastify({
    loggerInstance: log,
    // Request lines would hold client addresses, and cost more than the replies.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: settings.TRUST_PROXY.filter((entry) => entry !== "none"),
    requestTimeout: 30_000,
    bodyLimit: 1024,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendProblem,
  });
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request) => {
    throw new Problem(
      404,
      "not_found",
      `There is no ${request.method} ${quoted(request.url)}`,
    );
  });

  await limitRate(app, settings.RATE_LIMIT_PER_MINUTE);
  await describeAndValidateRoutes(app);
  addOperatorRoutes(app, parts);
  addWaitRoutes(app, parts.publisher);
  addConditionRoutes(app, settings, clock);
  await app.register(serveWebApp, { root: parts.webRoot });
  return app;
}
