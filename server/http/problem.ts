import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

const QUOTED_LENGTH = 40;

/** An error that the caller can act on. */
export class Problem extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function quoted(text: string): string {
  return JSON.stringify(
    text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text,
  );
}

export function sendProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const status = error.statusCode ?? 500;
  const unexpected = status >= 500 && !(error instanceof Problem);
  if (unexpected)
    request.log.error(
      { err: error, route: request.routeOptions.url },
      "A request failed",
    );
  const body = unexpected
    ? {
        code: "internal_error",
        message: "The server failed; its log has the cause",
      }
    : {
        code: error instanceof Problem ? error.code : "bad_request",
        message: error.message.slice(0, 300),
      };
  void reply
    .code(status)
    .headers({
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
      "access-control-allow-origin": "*",
    })
    .send(body);
}
