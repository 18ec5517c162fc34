import { handleFixes } from "@/location/handleFixes";
import { defineLocationTask } from "@/platform/location";

/** Called at module scope by the production entry point. A task awaits `started` before it touches any state. */
export function defineBackgroundTasks(started: Promise<void>): void {
  defineLocationTask(async (fixes) => {
    await started;
    await handleFixes(fixes);
  });
}
