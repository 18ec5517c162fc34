import fc from "fast-check";

import { formatPosition, parseCoordinate, parsePosition } from "@/geo/coordinates";

describe("parsePosition", () => {
  it.each([
    "N 47 36.300 W 122 24.600",
    `47°36'18"N 122°24'36"W`,
    "47.605, -122.41",
    "47.605,-122.41",
    "47,605 -122,41",
    "47,605; −122,41",
    "47,605, -122,41",
    "(47.605, -122.41)",
    "47° 36.300′ N 122° 24.600′ W",
    "n47 36,3 w122 24,6",
    "122.41W 47.605N",
    "47-36.3N / 122-24.6W",
    "47 36 18 -122 24 36",
  ])("field case 17: reads %s as 47.605, -122.41", (text) => {
    expect(parsePosition(text)?.value).toEqual({ lat: expect.closeTo(47.605, 9), lon: expect.closeTo(-122.41, 9) });
  });

  it.each(["Boston Ledge", "12", "buoy 12 14", ""])("returns null for %j", (text) => {
    expect(parsePosition(text)).toBeNull();
  });

  it("names the coordinate that is out of range", () => {
    expect(parsePosition("42.3, -190")?.error).toBe("Longitude must be between −180 and 180");
  });

  it.each(["minutes", "degrees", "seconds"] as const)("reads back what the %s style displays", (style) => {
    const position = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(position, ({ lat, lon }) => {
        expect(parsePosition(formatPosition({ lat, lon }, style))?.value).toEqual({
          lat: expect.closeTo(lat, 4),
          lon: expect.closeTo(lon, 4),
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("parseCoordinate", () => {
  it("field case 17: rejects 61 minutes", () => {
    expect(parseCoordinate("47 61.000", "lat").error).toBe("Minutes must be less than 60");
  });

  it("keeps the sign of a coordinate within one degree of zero", () => {
    expect(parseCoordinate("-0 30", "lon").value).toBe(-0.5);
  });

  it("rejects a hemisphere of the other axis", () => {
    expect(parseCoordinate("47 W", "lat").error).toBe("Latitude must be N or S");
  });

  it("rejects a minus sign that contradicts the hemisphere", () => {
    expect(parseCoordinate("-47 N", "lat").error).toBe("Use a minus sign or N, not both");
  });
});

describe("formatPosition", () => {
  it("shows degrees and decimal minutes", () => {
    expect(formatPosition({ lat: 42.3265, lon: -70.9203 }, "minutes")).toBe("42° 19.590′ N 70° 55.218′ W");
  });

  it("carries rounded minutes into the degrees", () => {
    expect(formatPosition({ lat: 41.9999999, lon: -70 }, "minutes")).toBe("42° 0.000′ N 70° 0.000′ W");
  });
});
