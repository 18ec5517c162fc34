/** High and low waters that NOAA CO-OPS published for 15 to 17 July 2026: UTC, and metres above MLLW. Public domain. */
export const NOAA_PREDICTIONS = [
  {
    station: "9449880",
    description: "Friday Harbor, a harmonic station",
    position: { lat: 48.5453, lon: -123.0125 },
    extremes: `15T02:52 2.568 H, 15T06:58 2.128 L, 15T10:47 2.353 H, 15T19:02 -0.891 L,
      16T03:24 2.551 H, 16T08:07 1.925 L, 16T11:55 2.163 H, 16T19:48 -0.682 L,
      17T03:55 2.519 H, 17T09:15 1.660 L, 17T13:09 1.926 H, 17T20:30 -0.373 L`,
  },
  {
    station: "TEC4635",
    description: "Nurse Channel, a subordinate station with height ratios",
    position: { lat: 22.52, lon: -75.85 },
    extremes: `15T00:52 0.914 H, 15T07:27 -0.054 L, 15T13:13 0.713 H, 15T19:26 -0.106 L,
      16T01:43 0.903 H, 16T08:17 -0.061 L, 16T14:08 0.732 H, 16T20:20 -0.070 L,
      17T02:33 0.870 H, 17T09:06 -0.052 L, 17T15:01 0.739 H, 17T21:15 -0.015 L`,
  },
  {
    station: "1613077",
    description: "Kamalo Harbor, a subordinate station with fixed height offsets",
    position: { lat: 21.05, lon: -156.88 },
    extremes: `15T02:01 0.841 H, 15T09:37 0.022 L, 15T14:07 0.273 H, 15T19:43 -0.041 L,
      16T02:42 0.804 H, 16T10:13 0.018 L, 16T15:03 0.307 H, 16T20:34 0.013 L,
      17T03:21 0.744 H, 17T10:47 0.019 L, 17T16:01 0.345 H, 17T21:28 0.083 L`,
  },
].map(({ extremes, ...station }) => ({
  ...station,
  extremes: extremes.split(",").map((entry) => {
    const [time, level, kind] = entry.trim().split(" ");
    return { timeMs: Date.parse(`2026-07-${time}Z`), levelM: Number(level), isHigh: kind === "H" };
  }),
}));

export const NOAA_PREDICTION_SPAN = {
  startMs: Date.parse("2026-07-15T00:00Z"),
  endMs: Date.parse("2026-07-18T00:00Z"),
};
