import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { describeIfAvailable, hasProgram } from "@tests/support/requirements";
import type { Position } from "@/geo/position";
import { readGpx } from "@/gpx/read";
import type { GpxItems } from "@/gpx/types";
import { writeGpx } from "@/gpx/write";

import { createRoute, createTrack, createWaypoint, getAdjustmentKinds, toSavedItems } from "./support";

type Expected = {
  wellFormed: boolean;
  waypointCount: number;
  routePointCounts: number[];
  trackPointCounts: number[];
  trackSegmentCounts: number[];
  firstWaypoint: { name: string; lat: number; lon: number; depthM: number | null } | null;
};

const GPSBABEL_MISSING_TIME = "1970-01-01T00:00:00Z";
const dataDirectory = process.env.TEST_DATA_DIR;
const schemaPath = process.env.GPX_SCHEMA_FILE;
const hasTools = schemaPath !== undefined && hasProgram("xmllint") && hasProgram("gpsbabel");
const readSample = (fileName: string) => readFileSync(join(dataDirectory ?? "", "gpx", fileName));

async function exportItems(items: GpxItems): Promise<string> {
  return (await writeGpx(items))[0] ?? "";
}

function validateSchema(document: string): void {
  execFileSync("xmllint", ["--nonet", "--noout", "--schema", schemaPath ?? "", "-"], {
    input: document,
    stdio: "pipe",
  });
}

function runGpsbabel(document: string, ...options: string[]): string {
  const input = { input: document, encoding: "utf8", maxBuffer: 1e8 } as const;
  return execFileSync("gpsbabel", ["-i", "gpx", "-f", "-", ...options, "-F", "-"], input);
}

/** Returns one row per point, as GPSBabel reads it, in the columns of points.style. */
function readWithGpsbabel(document: string, omittedKinds: string): string[][] {
  const format = `xcsv,style=${join(__dirname, "points.style")}`;
  const rows = runGpsbabel(document, "-x", `nuketypes,${omittedKinds}`, "-o", format).split("\n");
  return rows.filter(Boolean).map((row) => row.split("\t"));
}

function formatColumns({ lat, lon }: Position, time?: string): string[] {
  return [lat.toFixed(10), (lon === 180 ? -180 : lon).toFixed(10), time?.replace(".000", "") ?? GPSBABEL_MISSING_TIME];
}

function expectGpsbabelToAgree(document: string, { waypoints, routes, tracks }: GpxItems): void {
  const trackPoints = tracks.flatMap(({ points }) => points);
  expect(readWithGpsbabel(document, "routes,tracks")).toEqual(
    waypoints.map((waypoint) => [...formatColumns(waypoint, waypoint.createdAt), waypoint.name]),
  );
  expect(readWithGpsbabel(document, "waypoints,tracks").map((row) => row.slice(0, 3))).toEqual(
    routes.flatMap(({ points }) => points.map((point) => formatColumns(point))),
  );
  expect(readWithGpsbabel(document, "waypoints,routes").map((row) => row.slice(0, 3))).toEqual(
    trackPoints.map((point) => formatColumns(point, point.t)),
  );
  // GPSBabel writes these elements from the depths that it has parsed. Version 1.8 parses none on track points.
  const depthMatches = runGpsbabel(document, "-o", "gpx,garminextensions").matchAll(/<gpxx:Depth>([^<]+)/g);
  expect([...depthMatches].map(([, depth]) => Number(depth))).toEqual(
    waypoints.flatMap(({ depthM }) => (depthM === undefined ? [] : expect.closeTo(depthM, 6))),
  );
}

describeIfAvailable(hasTools, "GPX_SCHEMA_FILE, xmllint and gpsbabel", () => {
  test("field case 12: an export is schema-valid, escapes text and writes longitude 180 as -180", async () => {
    const waypoint = createWaypoint({ name: "Rock & <Reef>", lat: 1e-7, lon: 180, notes: "a ]]> b\x01", depthM: 4.2 });
    const items = { waypoints: [waypoint], routes: [createRoute()], tracks: [createTrack()] };
    const document = await exportItems(items);
    validateSchema(document);
    expect(document).toContain('lon="-180"><name>Rock &amp; &lt;Reef&gt;</name>');
    expectGpsbabelToAgree(document, items);
  });
});

describeIfAvailable(
  dataDirectory !== undefined && hasTools,
  "TEST_DATA_DIR, GPX_SCHEMA_FILE, xmllint and gpsbabel",
  () => {
    const fileNames = readdirSync(join(dataDirectory ?? "", "gpx")).filter((name) => name.endsWith(".gpx"));
    const expectations: Record<string, Expected> = JSON.parse(readSample("expected.json").toString());
    const readableNames = fileNames.filter(
      (name) => expectations[name]?.wellFormed && name !== "non_numeric_coordinates.gpx",
    );

    test.each(readableNames)("%s gives its expected items", async (fileName) => {
      const expected = expectations[fileName] as Expected;
      const { waypoints, routes, tracks } = await readGpx(readSample(fileName));
      const onePointRouteCount = expected.routePointCounts.filter((count) => count === 1).length;
      expect(waypoints).toHaveLength(expected.waypointCount + onePointRouteCount);
      expect(routes.map(({ points }) => points.length)).toEqual(
        expected.routePointCounts
          .filter((count) => count > 1)
          .flatMap((count) => (count > 500 ? [500, count - 499] : count)),
      );
      expect(tracks.map(({ points }) => points.length)).toEqual(expected.trackPointCounts.filter(Boolean));
      expect(tracks.map(({ segmentStarts }) => segmentStarts.length)).toEqual(
        expected.trackSegmentCounts.filter((_, index) => expected.trackPointCounts[index]),
      );
      if (!expected.firstWaypoint) return;
      const { name, lat, lon, depthM } = expected.firstWaypoint;
      expect(waypoints[0]).toMatchObject({ name: name.slice(0, 40).trimEnd(), lat, lon });
      expect(waypoints[0]?.depthM ?? null).toBe(depthM);
    });

    test.each(readableNames)("%s exports as valid GPX that GPSBabel and the reader read alike", async (fileName) => {
      const { adjustments: _adjustments, ...items } = await readGpx(readSample(fileName));
      const document = await exportItems(items);
      validateSchema(document);
      expectGpsbabelToAgree(document, items);
      expect(await readGpx(Buffer.from(document))).toMatchObject({ ...items, adjustments: [] });
    });

    test.each([
      ["garmin_basecamp_truncated.gpx", "cut short"],
      ["g7towin_misdeclared_encoding.gpx", "encoding mismatch"],
    ])("%s is rejected as %s", async (fileName, cause) => {
      await expect(readGpx(readSample(fileName))).rejects.toThrow(cause);
    });

    test("non_numeric_coordinates.gpx reports each skipped item", async () => {
      const preview = await readGpx(readSample("non_numeric_coordinates.gpx"));
      expect(getAdjustmentKinds(preview)).toEqual(Array(4).fill("itemSkipped"));
    });

    test("an ISO-8859-1 file and a UTF-16 file keep their characters", async () => {
      expect((await readGpx(readSample("iso_8859_1_waypoints.gpx"))).waypoints[5]?.notes).toBe("Steinmänner");
      expect(await readGpx(readSample("utf16le_bom_route.gpx"))).toEqual(
        await readGpx(readSample("opencpn_route_apostrophes.gpx")),
      );
    });

    test("field case 11: a second import is reported as a duplicate, and an edited copy is added", async () => {
      const bytes = readSample("opencpn_route_crlf.gpx");
      const savedItems = toSavedItems(await readGpx(bytes));
      const repeated = await readGpx(bytes, savedItems);
      expect(repeated.routes).toEqual([]);
      expect(getAdjustmentKinds(repeated)).toEqual(["duplicateSkipped"]);

      const edited = await readGpx(Buffer.from(bytes.toString().replace("48.660069943", "48.660079943")), savedItems);
      expect(edited.routes).toHaveLength(1);
      expect(edited.adjustments).toEqual([]);
    });

    test("field case 14: a Humminbird depth is in centimetres, and an unknown sym is exported unchanged", async () => {
      expect(await exportItems(await readGpx(readSample("humminbird_depth_centimetres.gpx")))).toContain(
        "<name>030-030</name><sym>Normal</sym><extensions><gpxx:WaypointExtension><gpxx:Depth>30</gpxx:Depth>",
      );
      const lowranceFile = readSample("lowrance_waypoints_trail.gpx");
      const findSymbols = (text: string) => text.match(/<sym>.*?<\/sym>/g);
      expect(findSymbols(await exportItems(await readGpx(lowranceFile)))).toEqual(findSymbols(lowranceFile.toString()));
    });
  },
);
