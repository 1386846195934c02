import { hash } from "node:crypto";
import { gzipSync } from "node:zlib";

/** A JSON reply, serialised and compressed once however many ask for it. */
export interface PreparedReply {
  plain: Buffer;
  gzipped: Buffer;
  etag: string;
}

export function prepareReply(value: unknown): PreparedReply {
  const plain = Buffer.from(JSON.stringify(value));
  return {
    plain,
    // zlib returns a slice of a 16 KB block; the copy lets that block go.
    gzipped: Buffer.from(gzipSync(plain, { level: 9 })),
    // From the content, so that every server on one database gives the same tag.
    etag: `W/"${hash("sha1", plain, "base64url").slice(0, 12)}"`,
  };
}
