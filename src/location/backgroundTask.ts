/** Called at module scope by the production entry point. A task awaits `started` before it touches any state. */
export function defineBackgroundTasks(_started: Promise<void>): void {}
