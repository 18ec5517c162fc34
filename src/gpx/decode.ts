import { getBOMEncoding, isomorphicDecode, normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { GpxError, INVALID_FILE_TITLE } from "@/gpx/errors";
import type { Task } from "@/utils/task";

const CHUNK_BYTES = 64 * 1024;
const MAX_DECLARATION_BYTES = 256;
const ENCODING_DECLARATION = /^\s*<\?xml\s[^>]*?encoding\s*=\s*["']([^"']+)["']/;

/** Decodes an XML file by the rule of XML 1.0: its byte order mark, else its declaration, else UTF-8. */
export function* decodeXml(bytes: Uint8Array): Task<string> {
  const header = isomorphicDecode(bytes.subarray(0, MAX_DECLARATION_BYTES));
  const byteOrderEncoding = getBOMEncoding(bytes);
  if (!byteOrderEncoding && !header.trimStart().startsWith("<")) {
    const detail = header.trim() ? "It is another kind of file. Export it again as GPX." : "The file is empty.";
    throw new GpxError(INVALID_FILE_TITLE, detail);
  }
  const label = byteOrderEncoding ?? ENCODING_DECLARATION.exec(header)?.[1] ?? "UTF-8";
  const encoding = normalizeEncoding(label);
  if (!encoding || encoding === "replacement") {
    throw new GpxError(INVALID_FILE_TITLE, `Its text encoding, ${label}, is unknown. Save it again as UTF-8.`);
  }
  // UTF-16 requires a byte order mark, and never looks like the single-byte header that was read above.
  if (header.includes("\0") ? !byteOrderEncoding : encoding.startsWith("utf-16")) throw createMismatchError(label);

  const decoder = new TextDecoder(encoding, { fatal: true });
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const stream = offset + CHUNK_BYTES < bytes.length;
    try {
      chunks.push(decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream }));
    } catch {
      throw createMismatchError(label);
    }
    yield;
  }
  return chunks.join("");
}

function createMismatchError(label: string): GpxError {
  return new GpxError(
    INVALID_FILE_TITLE,
    `Text encoding mismatch: the file should be ${label.toUpperCase()} but was saved in another encoding. ` +
      "Export it again, or correct the encoding on its first line.",
  );
}
