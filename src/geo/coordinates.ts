import { CoordinateFormat } from "coordinate-format";

import type { Position } from "@/geo/position";

export type CoordinateStyle = "minutes" | "degrees" | "seconds";
export type Axis = "lat" | "lon";

/** `error` is a message for the user. */
export type ParseResult<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

const AXES = {
  lat: { label: "Latitude", limit: 90, positive: "N", negative: "S", example: "42 19.590 N" },
  lon: { label: "Longitude", limit: 180, positive: "E", negative: "W", example: "70 55.218 W" },
};

const FORMATS: Record<CoordinateStyle, { format: CoordinateFormat; stepsPerDegree: number }> = {
  degrees: { format: new CoordinateFormat("degrees", { precision: 5 }), stepsPerDegree: 1e5 },
  minutes: { format: new CoordinateFormat("minutes", { precision: 3 }), stepsPerDegree: 60e3 },
  seconds: { format: new CoordinateFormat("seconds", { precision: 1 }), stepsPerDegree: 36e3 },
};

export function formatAxes({ lat, lon }: Position, style: CoordinateStyle): Record<Axis, string> {
  const { format, stepsPerDegree } = FORMATS[style];
  // Rounding first keeps 59.9999 minutes from being shown as 60.000; the offset outweighs floating-point error.
  const roundToStep = (degrees: number) =>
    (Math.sign(degrees) * (Math.round(Math.abs(degrees) * stepsPerDegree) + 0.01)) / stepsPerDegree;
  const [lonText, latText] = format.format(roundToStep(lon), roundToStep(lat));
  return { lat: latText, lon: lonText };
}

export function formatPosition(position: Position, style: CoordinateStyle): string {
  const { lat, lon } = formatAxes(position, style);
  return `${lat} ${lon}`;
}

const TOKEN_PATTERN = /[NSEW]|[+-]?(?:\d+\.?\d*|\.\d+)|[,;/]|\S/g;
const isHemisphere = (token: string) => /^[NSEW]$/.test(token);
const isSeparator = (token: string) => /^[,;/]$/.test(token);
const isNumber = (token: string) => /\d/.test(token);

function splitTokens(text: string): string[] {
  let normalized = text
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/[°º˚'′’‘´"″”“():]/g, " ")
    .replace(/([+-])\s+/g, "$1");
  if (!normalized.includes(".")) normalized = normalized.replace(/(\d),(\d)/g, "$1.$2");
  // With hemisphere letters, a hyphen between digits separates degrees from minutes: 47-36.3N.
  if (/[NSEW]/.test(normalized)) normalized = normalized.replace(/(\d)-(?=\d)/g, "$1 ");
  return normalized.match(TOKEN_PATTERN) ?? [];
}

function parseTokens(tokens: string[], axis: Axis): ParseResult<number> {
  const { label, limit, positive, negative, example } = AXES[axis];
  const [hemisphere, ...otherHemispheres] = tokens.filter(isHemisphere);
  const parts = tokens.filter((token) => !isHemisphere(token));
  const isWellFormed =
    otherHemispheres.length === 0 &&
    parts.length >= 1 &&
    parts.length <= 3 &&
    parts.every(isNumber) &&
    parts.slice(1).every((part) => /^[\d.]/.test(part)) &&
    parts.slice(0, -1).every((part) => !part.includes("."));
  if (!isWellFormed) return { error: `Enter a ${label.toLowerCase()} such as ${example}` };
  if (hemisphere && hemisphere !== positive && hemisphere !== negative) {
    return { error: `${label} must be ${positive} or ${negative}` };
  }
  const hasMinusSign = parts[0]?.startsWith("-");
  if (hasMinusSign && hemisphere === positive) return { error: `Use a minus sign or ${positive}, not both` };
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(Number(part)));
  if (minutes >= 60) return { error: "Minutes must be less than 60" };
  if (seconds >= 60) return { error: "Seconds must be less than 60" };
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > limit) return { error: `${label} must be between −${limit} and ${limit}` };
  return { value: hasMinusSign || hemisphere === negative ? -magnitude : magnitude };
}

/** Parses one latitude or longitude in decimal degrees, decimal minutes or seconds. */
export function parseCoordinate(text: string, axis: Axis): ParseResult<number> {
  return parseTokens(splitTokens(text), axis);
}

/** Returns the index of the first token of the second coordinate. */
function findSplitIndex(tokens: string[]): number {
  const separatorIndex = tokens.findIndex(isSeparator);
  if (separatorIndex > 0) return separatorIndex;
  const hemisphereIndex = tokens.findIndex((token, index) => index > 0 && isHemisphere(token));
  if (hemisphereIndex > 0) return isHemisphere(tokens[0] ?? "") ? hemisphereIndex : hemisphereIndex + 1;
  const signIndex = tokens.findIndex((token, index) => index > 0 && /^[+-]/.test(token));
  return signIndex > 0 ? signIndex : tokens.length / 2;
}

/** Parses a pair, latitude first unless hemisphere letters say otherwise. Returns null for text that is no pair. */
export function parsePosition(text: string): ParseResult<Position> | null {
  const tokens = splitTokens(text);
  if (!tokens.every((token) => isNumber(token) || isHemisphere(token) || isSeparator(token))) return null;
  const splitIndex = findSplitIndex(tokens);
  const first = tokens.slice(0, splitIndex);
  const second = tokens.slice(splitIndex).filter((token, index) => index > 0 || !isSeparator(token));
  if (!Number.isInteger(splitIndex) || !first.some(isNumber) || !second.some(isNumber)) return null;
  const isLongitudeFirst = first.includes("E") || first.includes("W");
  const lat = parseTokens(isLongitudeFirst ? second : first, "lat");
  const lon = parseTokens(isLongitudeFirst ? first : second, "lon");
  if (lat.error !== undefined) return { error: lat.error };
  if (lon.error !== undefined) return { error: lon.error };
  return { value: { lat: lat.value, lon: lon.value } };
}
