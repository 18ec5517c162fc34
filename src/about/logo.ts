/** The Leadline mark in a 100 × 100 box: a sounding lead on its line, below the surface. scripts/buildIcons.ts draws it too. */
export const LOGO = {
  background: "#0A6E8A",
  strokeWidth: 4.5,
  strokePaths: [
    "M14 28c4.5-5 9.5-5 14.4 0s9.5 5 14.4 0 9.5-5 14.4 0 9.5 5 14.4 0 9.5-5 14.4 0",
    "M50 25v23",
    "M29 62a26 26 0 0 0 0 18",
    "M71 62a26 26 0 0 1 0 18",
  ],
  fillPath: "M50 45c3 0 4 3 5 6l6.5 20c2.5 8-3.5 15-11.5 15s-14-7-11.5-15L45 51c1-3 2-6 5-6z",
};
