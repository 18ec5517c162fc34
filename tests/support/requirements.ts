import { spawnSync } from "node:child_process";

export function hasProgram(name: string): boolean {
  return spawnSync("which", [name]).status === 0;
}

/** Defines tests that need `requirement`. Without it they are reported as skipped, or fail when CI is "true". */
export function describeIfAvailable(isAvailable: boolean, requirement: string, defineTests: () => void): void {
  if (isAvailable) return describe(`with ${requirement}`, defineTests);
  const title = `tests that need ${requirement}`;
  if (process.env.CI !== "true") console.warn(`Skipped the ${title}.`);
  (process.env.CI === "true" ? test : test.skip)(title, () => {
    throw new Error(`missing requirement: ${requirement}`);
  });
}
