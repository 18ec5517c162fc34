/** Draws the app icon, the Android adaptive icon and the splash icon into assets/. Run with `npx tsx scripts/buildIcons.ts`. */
import { execFileSync } from "node:child_process";

import { chromium } from "@playwright/test";

import { LOGO } from "@/about/logo";

const SIZE = 1024;
const ICONS = [
  { name: "icon", margin: 0, hasBackground: true },
  // Android masks all but the middle two thirds.
  { name: "adaptive-icon", margin: 25, hasBackground: false },
  { name: "splash-icon", margin: 0, hasBackground: false },
];

function createPage({ margin, hasBackground }: (typeof ICONS)[number]): string {
  const background = hasBackground ? `linear-gradient(#1189A8, ${LOGO.background} 45%, #07465C)` : "none";
  return `<body style="margin:0;background:${background}">
    <svg width="${SIZE}" height="${SIZE}" viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}" style="display:block">
      <path d="${LOGO.strokePaths.join("")}" fill="none" stroke="#FFF" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
      <path d="${LOGO.fillPath}" fill="#FFF"/>
    </svg>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
  });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const icon of ICONS) {
    await page.setContent(createPage(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.hasBackground });
  }
  await browser.close();
}

void buildIcons();
