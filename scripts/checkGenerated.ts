/** Fails when `npm run generate` changes a generated file. */
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";

const GENERATED_PATHS = ["server/openapi.yaml", "server/internal/api/api.gen.go", "src/api/schema.gen.ts"];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, "utf8"));
execSync("npm run -s generate", { stdio: "inherit" });
const stalePaths = GENERATED_PATHS.filter((path, index) => readFileSync(path, "utf8") !== previousContents[index]);
if (stalePaths.length > 0) {
  console.error(`Generated files were stale and have been rewritten: ${stalePaths.join(", ")}`);
  process.exit(1);
}
