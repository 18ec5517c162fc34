/** Bundles renderer/ into one self-contained HTML page, exported as a string for the WebView. */
import { build, type BuildOptions } from "esbuild";
import { createHash } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, "src/chart/rendererHtml.generated.ts");

async function bundleFile(entryPoint: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    format: "iife",
    target: ["safari16.4", "chrome100"],
    // MapLibre reads import.meta.url only to find its worker, which the page supplies.
    logOverride: { "empty-import-meta": "silent" },
    ...options,
    write: false,
  });
  return outputFiles.map((file) => file.text).join("");
}

function formatHashSource(content: string): string {
  return `'sha256-${createHash("sha256").update(content).digest("base64")}'`;
}

async function buildRenderer(): Promise<void> {
  const workerSource = await bundleFile("maplibre-gl/dist/maplibre-gl-worker.mjs");
  const script = await bundleFile("renderer/main.ts", { define: { WORKER_SOURCE: JSON.stringify(workerSource) } });
  const style = await bundleFile("renderer/page.css");
  const policy = [
    "default-src 'none'",
    `script-src ${formatHashSource(script)}`,
    `style-src ${formatHashSource(style)}`,
    "worker-src blob:",
    "img-src blob: data:",
    // The API address is a setting of the app, unknown at build time.
    "connect-src https: http:",
    "base-uri 'none'",
    "form-action 'none'",
  ].join("; ");
  const html = `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no, viewport-fit=cover">
<title>Chart</title><style>${style}</style></head><body><div id="chart"></div><script>${script}</script></body></html>`;
  await writeFile(OUTPUT_PATH, `export const RENDERER_HTML: string = ${JSON.stringify(html)};\n`);
}

void buildRenderer();
