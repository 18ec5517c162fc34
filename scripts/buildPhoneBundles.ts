/** Builds the iOS and Android bundles of the production entry point, and fails if one holds development code. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = join(".cache", "phone-bundles");
const PLATFORMS = ["ios", "android"];

const exportArguments = [
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--source-maps",
  "--output-dir",
  OUTPUT_DIRECTORY,
];
execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...exportArguments], { stdio: "inherit" });

for (const platform of PLATFORMS) {
  const directory = join(OUTPUT_DIRECTORY, "_expo", "static", "js", platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(directory, name), "utf8")).sources);
  if (!sources.includes("/src/main.tsx")) throw new Error(`the ${platform} source map does not list /src/main.tsx`);
  const developmentSources = sources.filter((source) => /^\/(dev|tests|bench)\//.test(source));
  if (developmentSources.length > 0) throw new Error(`the ${platform} bundle holds ${developmentSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
