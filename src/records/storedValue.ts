/** The envelope of every value in storage. A change to a stored shape raises the version and adds a migration here. */
const FORMAT_VERSION = 1;

export function encodeStoredValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Throws when `text` is corrupt or was written by a newer release. */
export function decodeStoredValue<T>(text: string): T {
  const envelope: { version: number; value: T } = JSON.parse(text);
  if (envelope.version !== FORMAT_VERSION) {
    throw new Error(`stored format version ${envelope.version} is not supported; expected ${FORMAT_VERSION}`);
  }
  return envelope.value;
}
