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
