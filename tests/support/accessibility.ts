import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** Returns one line per element that breaks a WCAG 2.2 AA rule. The chart's canvas is not examined. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    // These concern the preview's HTML page, which the phone does not have.
    .disableRules(["document-title", "meta-viewport", "scrollable-region-focusable"])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 140)} ${failureSummary?.split("\n")[1]}`,
    ),
  );
}
