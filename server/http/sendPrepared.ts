import type { FastifyReply, FastifyRequest } from "fastify";
import type { PreparedReply } from "../publish/reply.ts";

const ACCEPTS_GZIP = /gzip(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export type Sender = (
  request: FastifyRequest,
  reply: FastifyReply,
  prepared: PreparedReply,
) => void;

/** A CDN may keep the reply for `cdnSeconds`; a phone always revalidates. */
export function senderCaching(cdnSeconds: number): Sender {
  // Each header is paid for on prepaid data, so JSON gets only those that do something for it.
  const headers = {
    "cache-control": `public, max-age=0, s-maxage=${cdnSeconds}`,
    vary: "accept-encoding",
    "x-content-type-options": "nosniff",
    "access-control-allow-origin": "*",
  };
  return (request, reply, { plain, gzipped, etag }) => {
    void reply.headers(headers).header("etag", etag);
    if (request.headers["if-none-match"]?.includes(etag.slice(2)))
      return void reply.code(304).send();
    const compress =
      gzipped.length < plain.length &&
      ACCEPTS_GZIP.test(request.headers["accept-encoding"] ?? "");
    if (compress) void reply.header("content-encoding", "gzip");
    void reply
      .header("content-type", "application/json")
      .send(compress ? gzipped : plain);
  };
}
