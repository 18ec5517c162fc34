/** Prints the import preview of a GPX file as JSON. Usage: npm run -s gpx:inspect -- FILE */
import { randomUUID } from "node:crypto";
import { readFile, stat } from "node:fs/promises";
import { resolve } from "node:path";

import { checkFileSize, readGpx } from "@/gpx/read";

function toRecord<Item>(item: Item) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    userId: null,
    createdAt: now,
    updatedAt: now,
    deleted: false,
    syncState: "local",
    ...item,
  };
}

async function printPreview(path: string): Promise<void> {
  checkFileSize((await stat(path)).size);
  const { waypoints, routes, tracks, adjustments } = await readGpx(await readFile(path));
  const preview = {
    waypoints: waypoints.map(toRecord),
    routes: routes.map(toRecord),
    tracks: tracks.map(toRecord),
    warnings: adjustments.map(({ message }) => message),
  };
  console.log(JSON.stringify(preview, null, 2));
}

const [filePath] = process.argv.slice(2);
if (filePath) {
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  printPreview(resolve(process.env.INIT_CWD ?? ".", filePath)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
} else {
  console.error("Usage: npm run -s gpx:inspect -- FILE");
  process.exitCode = 2;
}
