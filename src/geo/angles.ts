export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the length of a degree of longitude at `lat`, as a share of a degree of latitude. */
export function getLonScale(lat: number): number {
  return Math.cos(toRadians(lat));
}
