export const INVALID_FILE_TITLE = "Not a valid GPX file";

/** A rejected file. `title` and `detail` are shown to the user. */
export class GpxError extends Error {
  constructor(
    readonly title: string,
    readonly detail: string,
  ) {
    super(`${title}. ${detail}`);
  }
}

/** Rejects the file for a fault at `index` of `source`, naming its line. */
export function throwSyntaxError(source: string, index: number, reason: string): never {
  const lineBreak = source.includes("\n") ? "\n" : "\r";
  const lineNumber = source.slice(0, index).split(lineBreak).length;
  throw new GpxError(INVALID_FILE_TITLE, `Line ${lineNumber}: ${reason}`);
}
