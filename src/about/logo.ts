/** The Leadline mark in a 100 × 100 box: a sounding lead beside a depth scale. scripts/buildIcons.ts draws it too. */
export const LOGO = {
  background: "#0A6E8A",
  strokeWidth: 4.5,
  strokePaths: ["M35 18v28", "M55 24c3.5-4 7-4 10.5 0s7 4 10.5 0", "M66 38h10", "M60 52h16", "M66 66h10", "M60 80h16"],
  fillPath:
    "M31 43h8a2 2 0 0 1 2 1.5l5.5 21a3 3 0 0 1-.5 2.5L36.6 82a2 2 0 0 1-3.2 0L24 68a3 3 0 0 1-.5-2.5l5.5-21a2 2 0 0 1 2-1.5z",
};
