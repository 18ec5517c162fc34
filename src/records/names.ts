import { MAX_NAME_LENGTH } from "@/records/types";

export function countCharacters(text: string): number {
  return [...text].length;
}

/** Cuts `text` to `maxLength` code points. */
export function truncateText(text: string, maxLength = MAX_NAME_LENGTH): string {
  return text.length <= maxLength ? text : [...text].slice(0, maxLength).join("").trimEnd();
}

/** Returns the message to show beside a name field, or undefined for a valid name. */
export function getNameError(name: string): string | undefined {
  const length = countCharacters(name.trim());
  if (length === 0) return "Enter a name";
  return length > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer` : undefined;
}

/** Returns "`prefix` N", with N one above the highest number that `records` use with that prefix. */
export function createNumberedName(prefix: string, records: readonly { name: string }[]): string {
  let highestNumber = 0;
  for (const { name } of records) {
    const number = name.startsWith(`${prefix} `) ? Number(name.slice(prefix.length)) : 0;
    if (Number.isSafeInteger(number) && number > highestNumber) highestNumber = number;
  }
  return `${prefix} ${highestNumber + 1}`;
}
