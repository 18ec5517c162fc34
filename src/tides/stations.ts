import { getLonScale } from "@/geo/angles";
import { getDistanceM, METERS_PER_DEGREE, METERS_PER_NAUTICAL_MILE } from "@/geo/distance";
import type { Position } from "@/geo/position";
import type { HarmonicRecord, StationFile, StationRecord, SubordinateRecord } from "@/tides/stationFile";

export const MAX_STATION_DISTANCE_M = 30 * METERS_PER_NAUTICAL_MILE;

const MAX_LAT_DIFFERENCE_DEG = MAX_STATION_DISTANCE_M / METERS_PER_DEGREE;

export type TideStation = {
  /** NOAA's station id. */
  id: string;
  name: string;
  position: Position;
  /** For a subordinate station, those of its reference station. */
  harmonics: HarmonicRecord;
  /** Null for a harmonic station. */
  offsets: SubordinateRecord | null;
};

export type NearestStation = { station: TideStation; distanceM: number };

const stationsByIndex = new Map<number, TideStation>();

function loadStationFile(): StationFile {
  // Evaluated on first use, not at launch.
  return require("./stations.generated.json");
}

/** Returns the same object for each call with `index`, so that callers can memoize on it. */
export function getStation(index: number): TideStation {
  const cached = stationsByIndex.get(index);
  if (cached) return cached;
  const { coordinates, stations, harmonics } = loadStationFile();
  const [id, name, harmonicIndex, offsets]: StationRecord = JSON.parse(stations[index]!);
  const position = { lat: coordinates[2 * index]!, lon: coordinates[2 * index + 1]! };
  const station = { id, name, position, harmonics: JSON.parse(harmonics[harmonicIndex]!), offsets };
  stationsByIndex.set(index, station);
  return station;
}

export function countStations(): number {
  return loadStationFile().stations.length;
}

/** Returns null when no station is within MAX_STATION_DISTANCE_M. */
export function findNearestStation({ lat, lon }: Position): NearestStation | null {
  const { coordinates } = loadStationFile();
  const lonScale = getLonScale(lat);
  let nearestIndex = -1;
  // Candidates are ranked on a local plane, which is exact enough over 30 NM.
  let nearestSquareDeg = MAX_LAT_DIFFERENCE_DEG ** 2;
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    const northDeg = coordinates[offset]! - lat;
    if (northDeg * northDeg > nearestSquareDeg) continue;
    const eastDeg = (((coordinates[offset + 1]! - lon + 540) % 360) - 180) * lonScale;
    const squareDeg = northDeg * northDeg + eastDeg * eastDeg;
    if (squareDeg < nearestSquareDeg) [nearestIndex, nearestSquareDeg] = [offset / 2, squareDeg];
  }
  if (nearestIndex < 0) return null;
  const station = getStation(nearestIndex);
  return { station, distanceM: getDistanceM({ lat, lon }, station.position) };
}
