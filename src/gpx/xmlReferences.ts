/** Character and entity references, such as `&#233;` and `&amp;`. */
import { throwSyntaxError } from "@/gpx/errors";

const MAX_ESCAPED_VALUE_LENGTH = 100_000;
const REFERENCE = /&(?:#(\d{1,8})|#x([\da-fA-F]{1,8})|(amp|lt|gt|quot|apos));/y;
const PREDEFINED_ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" };

/** Returns the character of the reference at `index` of `source`, and the index that follows the reference. */
export function readReference(source: string, index: number): { character: string; endIndex: number } {
  const character = resolveReference(source, index, source, index);
  return { character, endIndex: REFERENCE.lastIndex };
}

/** Replaces the references in `value`, an attribute that ends at `sourceIndex` of `source`. */
export function resolveAttributeValue(value: string, source: string, sourceIndex: number): string {
  if (value.length > MAX_ESCAPED_VALUE_LENGTH) throwSyntaxError(source, sourceIndex, "an attribute is too long.");
  return value.replace(/&[^;&]*;?/g, (reference) => resolveReference(reference, 0, source, sourceIndex));
}

/** Returns the character of the reference at `index` of `text`. `source` and `sourceIndex` locate an error. */
function resolveReference(text: string, index: number, source: string, sourceIndex: number): string {
  REFERENCE.lastIndex = index;
  const match =
    REFERENCE.exec(text) ?? throwSyntaxError(source, sourceIndex, 'an "&" in text must be written as "&amp;".');
  const [, decimal, hexadecimal = "", entityName] = match;
  if (entityName) return PREDEFINED_ENTITIES[entityName] as string;
  const codePoint = decimal ? Number(decimal) : parseInt(hexadecimal, 16);
  if (codePoint > 0x10ffff) throwSyntaxError(source, sourceIndex, `"${match[0]}" is not a character.`);
  return String.fromCodePoint(codePoint);
}
