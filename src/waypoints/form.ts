import { type Axis, formatAxes, parseCoordinate, parsePosition, type ParseResult } from "@/geo/coordinates";
import type { Position } from "@/geo/position";
import { type DepthUnit, formatLength, METERS_PER_DEPTH_UNIT, parseDecimal } from "@/geo/units";
import { countCharacters, getNameError } from "@/records/names";
import {
  DEFAULT_WAYPOINT_COLOUR,
  DEFAULT_WAYPOINT_ICON,
  MAX_NOTES_LENGTH,
  type RecordFields,
  type Waypoint,
} from "@/records/types";
import type { Settings } from "@/settings/state";
import type { NewWaypointFields } from "@/waypoints/actions";

const MAX_DEPTH_M = 11_000;

type FormSettings = Pick<Settings, "coordinateStyle" | "depthUnit">;
export type WaypointTextField = "name" | "notes" | "depth" | Axis;

export type WaypointForm = Record<WaypointTextField | "icon" | "colour", string> & {
  /** The unrounded values behind the texts. They are saved unless the user changes the text. */
  exact: Position & { depthM?: number };
};

export type WaypointFormErrors = Partial<Record<WaypointTextField, string>>;

function formatDepthText(depthM: number | undefined, unit: DepthUnit): string {
  return depthM === undefined ? "" : formatLength(depthM, unit).value;
}

export function createWaypointForm(fields: NewWaypointFields, settings: FormSettings): WaypointForm {
  return {
    name: fields.name ?? "",
    notes: fields.notes ?? "",
    icon: fields.icon ?? DEFAULT_WAYPOINT_ICON,
    colour: fields.colour ?? DEFAULT_WAYPOINT_COLOUR,
    depth: formatDepthText(fields.depthM, settings.depthUnit),
    ...formatAxes(fields, settings.coordinateStyle),
    exact: { lat: fields.lat, lon: fields.lon, depthM: fields.depthM },
  };
}

export function setFormPosition(form: WaypointForm, position: Position, settings: FormSettings): WaypointForm {
  return { ...form, ...formatAxes(position, settings.coordinateStyle), exact: { ...form.exact, ...position } };
}

/** Two hemisphere letters or two fractions: "47 61.000" is a mistyped coordinate, not the pair 47, 61. */
const PAIR_PATTERN = /[NSEW].*[NSEW]|\d[.,]\d.*\d[.,]\d/i;

/** A whole pair that is pasted into one coordinate field fills both. One that is being typed is left alone. */
export function setCoordinateText(form: WaypointForm, axis: Axis, text: string, settings: FormSettings): WaypointForm {
  const isTyped = text.slice(0, -1) === form[axis];
  const pair = !isTyped && PAIR_PATTERN.test(text) ? parsePosition(text)?.value : undefined;
  return pair ? setFormPosition(form, pair, settings) : { ...form, [axis]: text };
}

export function readCoordinate(form: WaypointForm, axis: Axis, settings: FormSettings): ParseResult<number> {
  const isUnchanged = form[axis] === formatAxes(form.exact, settings.coordinateStyle)[axis];
  return isUnchanged ? { value: form.exact[axis] } : parseCoordinate(form[axis], axis);
}

function readDepth({ depth, exact }: WaypointForm, unit: DepthUnit): ParseResult<number | undefined> {
  if (depth === formatDepthText(exact.depthM, unit)) return { value: exact.depthM };
  if (depth.trim() === "") return { value: undefined };
  const value = parseDecimal(depth.trim().replace(unit === "ft" ? /(ft|')$/i : /m$/i, ""));
  const depthM = (value ?? NaN) * METERS_PER_DEPTH_UNIT[unit];
  return depthM >= 0 && depthM <= MAX_DEPTH_M ? { value: depthM } : { error: `Enter a depth in ${unit}, such as 12.5` };
}

export function readWaypointForm(
  form: WaypointForm,
  settings: FormSettings,
): { fields?: RecordFields<Waypoint>; errors: WaypointFormErrors } {
  const lat = readCoordinate(form, "lat", settings);
  const lon = readCoordinate(form, "lon", settings);
  const depth = readDepth(form, settings.depthUnit);
  const notes = form.notes.trim();
  const errors = {
    name: getNameError(form.name),
    notes: countCharacters(notes) > MAX_NOTES_LENGTH ? `Use ${MAX_NOTES_LENGTH} characters or fewer` : undefined,
    depth: depth.error,
    lat: lat.error,
    lon: lon.error,
  };
  if (lat.value === undefined || lon.value === undefined || Object.values(errors).some(Boolean)) return { errors };
  const { icon, colour } = form;
  return {
    errors,
    fields: {
      name: form.name.trim(),
      lat: lat.value,
      lon: lon.value,
      icon,
      colour,
      notes: notes || undefined,
      depthM: depth.value,
    },
  };
}
