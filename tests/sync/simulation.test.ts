/** @jest-environment node */
import { SERVER_START_TIMEOUT_MS, startRealServer, type TestServer } from "@tests/sync/servers";
import { createCloudAccount } from "@tests/sync/simulatedPhone";
import { type Entry, Simulation } from "@tests/sync/simulation";

const STEP_COUNT = 2000;
const SIMULATION_TIMEOUT_MS = 600_000;
/** SYNC_SEEDS=1,2,3 tries other histories. */
const SEEDS = (process.env.SYNC_SEEDS ?? "20270605").split(",").map(Number);

let server: TestServer;
let simulation: Simulation;
let cloudEntries: Entry[];

beforeAll(async () => void (server = await startRealServer()), SERVER_START_TIMEOUT_MS);
afterAll(() => server.stop());

const isConflictCopy = ({ name }: Entry) => name.endsWith(" (conflict)");
const formatEntries = (entries: Entry[]) => entries.map(({ id, name, edit }) => `${id} ${name} ${edit}`).sort();

function defineCommonTests(seed: number, hasPlotter: boolean): void {
  beforeAll(async () => {
    simulation = new Simulation(await createCloudAccount(server.url), seed, hasPlotter);
    for (let step = 0; step < STEP_COUNT; step++) await simulation.runStep();
    await simulation.settle();
    cloudEntries = await simulation.listCloud();
  }, SIMULATION_TIMEOUT_MS);

  test("the history has over 1,000 changes, every kind of fault and real conflicts", () => {
    expect(simulation.counts.edits + simulation.counts.deletes).toBeGreaterThan(1000);
    expect(Math.min(...Object.values(simulation.counts))).toBeGreaterThan(10);
    expect(cloudEntries.filter(isConflictCopy).length).toBeGreaterThan(10);
  });

  test("the phones converge on the cloud copy", () => {
    for (const phone of simulation.phones) {
      expect(formatEntries(simulation.listPhone(phone))).toEqual(formatEntries(cloudEntries));
    }
  });

  test("every edit survives unless a change made with knowledge of it replaced it", () => {
    const survivors = new Set(cloudEntries.map(({ edit }) => edit));

    const lostEdits = [...simulation.edits].filter(
      (edit) => !survivors.has(edit) && !simulation.replacedEdits.has(edit),
    );

    expect(lostEdits).toEqual([]);
  });
}

describe.each(SEEDS)("three phones, seed %d", (seed) => {
  defineCommonTests(seed, false);

  test("no edit exists twice", () => {
    expect(cloudEntries.filter(({ edit }, index) => edit === cloudEntries[index - 1]?.edit)).toEqual([]);
  });

  test("a replaced edit returns only as a conflict copy", () => {
    expect(cloudEntries.filter((entry) => !isConflictCopy(entry) && simulation.replacedEdits.has(entry.edit))).toEqual(
      [],
    );
  });
});

describe.each(SEEDS)("three phones and a plotter, seed %d", (seed) => {
  defineCommonTests(seed, true);

  test("the plotter converges on the cloud copy", () => {
    expect(formatEntries(simulation.listPlotter())).toEqual(formatEntries(cloudEntries));
  });
});
