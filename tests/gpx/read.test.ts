import { readGpx } from "@/gpx/read";
import { CancelledError } from "@/utils/task";
import { encodeGpx, getAdjustmentKinds, readBody } from "./support";

const wpt = (children: string) => `<wpt lat="42.1" lon="-70.2">${children}</wpt>`;
const formatPoints = (tag: string, count: number) =>
  Array.from({ length: count }, (_, index) => `<${tag} lat="${index / 1000}" lon="5"/>`).join("");

describe("rejected files", () => {
  test.each([
    ["an empty file", "", "The file is empty"],
    ["another kind of file", "PK\x03\x04", "another kind of file"],
    ["KML", "<kml></kml>", "<kml> document"],
    ["a truncated file", '<gpx><wpt lat="1" lon="2"><name>A', "cut short"],
    ["a missing end tag", "<gpx>\n<rte>\n</gpx>", "Line 3: <rte> is never closed"],
    ["a bare ampersand", `<gpx>${wpt("<name>A & B</name>")}</gpx>`, '"&amp;"'],
    ["a bare ampersand in an ignored element", "<gpx><x>a</x><x>a</x><x>A & B</x></gpx>", '"&amp;"'],
    ["an unquoted attribute", "<gpx><wpt lat=1 lon=2/></gpx>", "<wpt> is damaged"],
    ["a repeated attribute", `<gpx>${wpt("")}<wpt lat="1" lat="2"/></gpx>`, '"lat" twice'],
    ["two documents", "<gpx/><gpx/>", "second document"],
    ["an entity declaration", '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', "entity declarations"],
    ["deep nesting", `<gpx>${"<a>".repeat(100)}${"</a>".repeat(100)}</gpx>`, "nested more than 64"],
    ["an unknown encoding", '<?xml version="1.0" encoding="EBCDIC-X"?><gpx/>', "EBCDIC-X"],
  ])("names the cause for %s", async (_case, text, cause) => {
    await expect(readGpx(Buffer.from(text))).rejects.toMatchObject({
      title: "Not a valid GPX file",
      detail: expect.stringContaining(cause),
    });
  });

  test("names an encoding mismatch", async () => {
    const bytes = Buffer.from(
      `<?xml version="1.0" encoding="UTF-8"?><gpx>${wpt("<name>Tromsø</name>")}</gpx>`,
      "latin1",
    );
    await expect(readGpx(bytes)).rejects.toThrow("encoding mismatch");
  });

  test("accepts 10 MB and rejects one byte more", async () => {
    const bytes = Buffer.alloc(10 * 1024 * 1024 + 1, " ");
    bytes.write("<gpx/>");
    await expect(readGpx(bytes)).rejects.toThrow("over 10 MB");
    await expect(readGpx(bytes.subarray(0, -1))).resolves.toMatchObject({ waypoints: [] });
  });
});

describe("text", () => {
  test("resolves references and CDATA, and drops markup and comments", async () => {
    const name = "<name>A &amp; <![CDATA[<B>]]><!-- x --> &#233;&#x1F41F;</name>";
    const { waypoints } = await readBody(wpt(`${name}<desc>one <b>two</b>\r\nthree&#0;</desc>`));
    expect(waypoints[0]).toMatchObject({ name: "A & <B> é🐟", notes: "one two\nthree" });
  });

  test("composes accents and turns a no-break space in a name into a space", async () => {
    const { waypoints } = await readBody(wpt("<name>Cafe\u0301\u00a0reef</name><desc>Café reef</desc>"));
    expect(waypoints.map(({ name, notes }) => [name, notes])).toEqual([["Café reef", undefined]]);
  });

  test("decodes a character that spans two chunks", async () => {
    const { waypoints } = await readBody(wpt("<name>🐟🐟🐟🐟🐟🐟🐟🐟🐟é</name>").repeat(3000));
    expect(new Set(waypoints.map(({ name }) => name))).toEqual(new Set(["🐟🐟🐟🐟🐟🐟🐟🐟🐟é"]));
  });

  test("takes no name from an extension, a link or a foreign namespace", async () => {
    const others =
      '<x:name xmlns:x="urn:x">X</x:name><extensions><name>Y</name></extensions><name xmlns="urn:z">Z</name>';
    const { waypoints } = await readBody(wpt(`<name>A</name>${others}`) + wpt("<name>B</name>"));
    expect(waypoints.map(({ name }) => name)).toEqual(["A", "B"]);
  });

  test("keeps both a description and a different comment, but no copy of the name", async () => {
    const { waypoints } = await readBody(
      wpt("<name>A</name><cmt>C</cmt><desc>D</desc>") + wpt("<name>A</name><cmt>A</cmt><desc>A</desc>"),
    );
    expect(waypoints.map(({ notes }) => notes)).toEqual(["D\nC", undefined]);
  });
});

describe("values", () => {
  test.each([
    ["2026-06-05T10:00:00Z", "2026-06-05T10:00:00.000Z"],
    ["2026-06-05T10:00:00", "2026-06-05T10:00:00.000Z"],
    [" 2026-06-05 06:00:00.1234567-0400 ", "2026-06-05T10:00:00.123Z"],
    ["2028-02-29T10:00:00+01:00", "2028-02-29T09:00:00.000Z"],
    ["2026-02-30T10:00:00Z", undefined],
    ["06/05/2026", undefined],
  ])("reads the time %j as %s", async (time, expected) => {
    const preview = await readBody(
      `<trk><name>T</name><trkseg><trkpt lat="1" lon="2"><time>${time}</time></trkpt></trkseg></trk>`,
    );
    expect(preview.tracks[0]?.points[0]?.t).toBe(expected);
    expect(getAdjustmentKinds(preview)).toEqual(expected ? [] : ["valuesSkipped"]);
  });

  test.each([
    [" +42.5 ", 42.5],
    ["42,5", 42.5],
    ["4.25e1", 42.5],
    ["0", 0],
    ["", undefined],
    ["0x10", undefined],
    ["95", undefined],
    ["42 30", undefined],
  ])("reads the latitude %j as %s", async (latitude, expected) => {
    const { waypoints } = await readBody(`<wpt lon='1' lat='${latitude}'/>`);
    expect(waypoints[0]?.lat).toBe(expected);
  });

  test("converts speed from metres a second", async () => {
    const { tracks } = await readBody(
      '<trk><trkseg><trkpt lat="1" lon="2"><speed>5.144</speed></trkpt></trkseg></trk>',
    );
    expect(tracks[0]?.points).toEqual([{ lat: 1, lon: 2, speedKn: 10 }]);
  });
});

describe("import rules", () => {
  test("numbers unnamed items after those already saved", async () => {
    const saved = await readBody(wpt("<name>Imported 4</name><desc>Other</desc>"));
    const preview = await readBody(`${wpt("<name> </name>")}<rte>${formatPoints("rtept", 2)}</rte>`, saved);
    expect([preview.waypoints[0]?.name, preview.routes[0]?.name]).toEqual(["Imported 5", "Imported 6"]);
    expect(getAdjustmentKinds(preview)).toEqual(["nameAssigned", "nameAssigned"]);
  });

  test("shortens a name to 40 code points and keeps it whole in the notes", async () => {
    const name = "🐟".repeat(41);
    const preview = await readBody(wpt(`<name>${name}</name><desc>Ebb</desc>`));
    expect(preview.waypoints[0]).toMatchObject({ name: "🐟".repeat(40), notes: `${name}\nEbb` });
    expect(getAdjustmentKinds(preview)).toEqual(["nameShortened"]);
  });

  test("shortens notes to 500 characters", async () => {
    const preview = await readBody(wpt(`<name>A</name><desc>${"x".repeat(501)}</desc>`));
    expect(preview.waypoints[0]?.notes).toHaveLength(500);
    expect(getAdjustmentKinds(preview)).toEqual(["notesShortened"]);
  });

  test.each([
    [500, [500]],
    [501, [500, 2]],
    [999, [500, 500]],
  ])("splits a route of %d points into %j that share their ends", async (pointCount, expected) => {
    const { routes } = await readBody(`<rte><name>R</name>${formatPoints("rtept", pointCount)}</rte>`);
    expect(routes.map(({ points }) => points.length)).toEqual(expected);
    expect(routes.reduce((sum, { lengthM }) => sum + lengthM, 0)).toBeCloseTo(
      ((pointCount - 1) / 1000) * 111_194.93,
      0,
    );
  });

  test("turns a route with one valid point into a waypoint", async () => {
    const preview = await readBody('<rte><rtept lat="1" lon="2"><name>P</name></rtept><rtept lat="x" lon="2"/></rte>');
    expect(preview).toMatchObject({ waypoints: [{ name: "P", lat: 1, lon: 2 }], routes: [] });
    expect(getAdjustmentKinds(preview)).toEqual(["pointsSkipped", "routeConverted"]);
  });

  test("reports that Garmin's calculated path between route points is left out", async () => {
    const path =
      '<extensions><gpxx:RoutePointExtension><gpxx:rpt lat="1.5" lon="3"/></gpxx:RoutePointExtension></extensions>';
    const preview = await readBody(
      `<rte><name>R</name><rtept lat="1" lon="2">${path}</rtept><rtept lat="2" lon="2"/></rte>`,
    );
    expect(preview.routes[0]?.points).toHaveLength(2);
    expect(getAdjustmentKinds(preview)).toEqual(["valuesSkipped"]);
  });

  test("adds no distance between segments and drops empty ones", async () => {
    const segment = (lat: number) => `<trkseg><trkpt lat="${lat}" lon="0"/><trkpt lat="${lat + 1}" lon="0"/></trkseg>`;
    const { tracks } = await readBody(`<trk>${segment(0)}<trkseg/>${segment(10)}</trk>`);
    expect(tracks[0]?.segmentStarts).toEqual([0, 2]);
    expect(tracks[0]?.distanceM).toBeCloseTo(2 * 111_194.93, 1);
  });

  test("skips each kind of saved item, named or not", async () => {
    const body = `${wpt("<name>A</name>")}${wpt("")}<rte>${formatPoints("rtept", 501)}</rte><trk><trkseg>${formatPoints("trkpt", 2)}</trkseg></trk>`;
    const preview = await readBody(body, await readBody(body));
    expect(preview).toMatchObject({ waypoints: [], routes: [], tracks: [] });
    expect(getAdjustmentKinds(preview)).toEqual(Array(5).fill("duplicateSkipped"));
  });

  test("adds a saved waypoint again when its notes differ", async () => {
    const preview = await readBody(wpt("<name>A</name><desc>New</desc>"), await readBody(wpt("<name>A</name>")));
    expect(preview.waypoints).toHaveLength(1);
  });
});

test("stops reading when cancelled", async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(readGpx(encodeGpx(wpt("")), undefined, { signal: controller.signal })).rejects.toThrow(CancelledError);
});
