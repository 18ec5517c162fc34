import { truncateText } from "@/records/names";
import { MAX_NAME_LENGTH } from "@/records/types";

/** With the `u` flag, the surrogate range matches unpaired surrogates only. */
const ILLEGAL_XML_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff\ud800-\udfff]/gu;

/** Latin text with no line break, no-break space or combining mark needs only trimming. */
const PLAIN_LINE = /^[ -~\u00a1-\u02ff]*$/;

/** Removes the characters that neither XML nor the server can hold, and normalises line breaks and accents. */
export function cleanText(text: string): string {
  if (PLAIN_LINE.test(text)) return text.trim();
  return text.replace(ILLEGAL_XML_CHARACTERS, "").replace(/\r\n?/g, "\n").normalize("NFC").trim();
}

/** Returns `text` as one clean line. */
export function cleanName(text: string): string {
  return PLAIN_LINE.test(text)
    ? text.trim()
    : cleanText(text).replace(/\s+/g, (gap) => (/[\n\t\u00a0]/.test(gap) ? " " : gap));
}

/** truncateText at a cost that does not grow with the length of `text`. */
export function shortenText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : truncateText(text.slice(0, 2 * maxLength + 2), maxLength);
}

/** Appends `suffix`, shortening `name` so that the result has at most `maxLength` code points. */
export function appendSuffix(name: string, suffix: string, maxLength = MAX_NAME_LENGTH): string {
  return truncateText(name, maxLength - suffix.length) + suffix;
}
