import type { Position } from "@/geo/position";

/** A valid UTC datetime on any day but 29 February. */
const PLAIN_DATETIME =
  /^[1-9]\d\d\d-(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d\d\d)?Z$/;
const DATETIME = /^([1-9]\d{3}-\d\d-(\d\d))[T ](\d\d:\d\d(?::\d\d(?:\.\d{1,3})?)?)\d*\s*(?:Z|([+-]\d\d):?(\d\d)?)?$/i;

/** Parses a decimal number. A decimal comma, which some exporters take from their locale, is accepted. */
export function parseDecimal(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const value = Number(text);
  // Number also accepts blank text and prefixes such as 0x, all of which give integers.
  if (value % 1) return value;
  const decimalText = text.replace(",", ".");
  const decimal = Number(decimalText);
  return Number.isFinite(decimal) && decimal === parseFloat(decimalText) ? decimal : undefined;
}

export function isValidPosition({ lat, lon }: Position): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
}

/** Converts an ISO 8601 datetime to the form of `Date.toISOString`. Without an offset it is UTC, as GPX defines. */
export function parseDatetime(text: string): string | undefined {
  // The form of nearly every track point needs no Date, which is slow in an interpreter.
  if (PLAIN_DATETIME.test(text)) return text.length === 20 ? text.slice(0, 19) + ".000Z" : text;
  const match = DATETIME.exec(text.trim());
  if (!match) return undefined;
  const [, date, day, time, offsetHours, offsetMinutes = "00"] = match;
  // Date moves a day past the end of its month, such as 30 February, into the next month.
  if (Number(day) > 28 && new Date(`${date}T00:00Z`).getUTCDate() !== Number(day)) return undefined;
  const datetime = new Date(`${date}T${time}${offsetHours ? `${offsetHours}:${offsetMinutes}` : "Z"}`);
  return datetime.getUTCFullYear() <= 9999 ? datetime.toISOString() : undefined;
}

/** Formats an xsd:decimal, which has no exponent, with every digit needed to read the same number back. */
export function formatDecimal(value: number): string {
  return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(20) : String(value);
}
