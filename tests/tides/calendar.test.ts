import { execFileSync } from "node:child_process";

/** Jest cannot change the time zone of its own process. */
function getLocalDayInNewYork(time: string, dayOffset: number): unknown {
  const program = `console.log(JSON.stringify(require("./src/tides/calendar").getLocalDay(${Date.parse(time)}, ${dayOffset})))`;
  const environment = { ...process.env, TZ: "America/New_York" };
  return JSON.parse(
    execFileSync(process.execPath, ["--require", "tsx/cjs", "-e", program], { env: environment }).toString(),
  );
}

it("has 23 hours on the day that daylight saving starts", () => {
  expect(getLocalDayInNewYork("2027-03-13T23:30-05:00", 1)).toEqual({
    startMs: Date.parse("2027-03-14T00:00-05:00"),
    endMs: Date.parse("2027-03-15T00:00-04:00"),
  });
});

it("has 25 hours on the day that daylight saving ends", () => {
  expect(getLocalDayInNewYork("2027-11-07T23:30-05:00", 0)).toEqual({
    startMs: Date.parse("2027-11-07T00:00-04:00"),
    endMs: Date.parse("2027-11-08T00:00-05:00"),
  });
});
