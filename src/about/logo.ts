/** The Leadline mark in a 100 × 100 box: a sounding lead on its line, below the surface. scripts/buildIcons.ts draws it too. */
export const LOGO = {
  background: "#0A6E8A",
  strokeWidth: 4,
  strokePaths: [
    "M50 14v29",
    "M22 30c4.7 4 9.3 4 14 0 2.3 2 4.7 3 7 3",
    "M78 30c-4.7 4-9.3 4-14 0-2.3 2-4.7 3-7 3",
    "M50 43a4 4 0 1 0 0 8 4 4 0 0 0 0-8",
  ],
  fillPath: "M46 53h8c1.2 0 2.2.8 2.4 2L62 81c.5 2.6-1.4 5-4 5H42c-2.6 0-4.5-2.4-4-5l5.6-26c.2-1.2 1.2-2 2.4-2z",
};
