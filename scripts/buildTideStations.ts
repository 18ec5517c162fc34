/** Writes the NOAA tide stations of @neaps/tide-database in the compact form that src/tides/stations.ts reads. */
import { writeFileSync } from "node:fs";

import type { Station } from "@neaps/tide-database";

import type { HarmonicRecord, StationFile, StationRecord, SubordinateRecord } from "@/tides/stationFile";

const OUTPUT_PATH = "src/tides/stations.generated.json";

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Returns the height of mean sea level above chart datum, or NaN when the station lacks either. */
function getMeanLevelM({ datums, chart_datum }: Station): number {
  return (datums.MSL ?? NaN) - (datums[chart_datum ?? ""] ?? NaN);
}

function isPredictable(station: Station): boolean {
  const isNoaaTideStation = station.id.startsWith("noaa/") && station.kind === "tide";
  return isNoaaTideStation && station.harmonic_constituents.length > 0 && !Number.isNaN(getMeanLevelM(station));
}

function buildHarmonicRecord(station: Station): HarmonicRecord {
  const constituents = station.harmonic_constituents
    .filter(({ amplitude }) => amplitude > 0)
    .map(({ name, amplitude, phase }): HarmonicRecord[1][number] => [name, roundTo(amplitude, 3), roundTo(phase, 1)]);
  return [roundTo(getMeanLevelM(station), 3), constituents];
}

function buildSubordinateRecord({ height, time }: NonNullable<Station["offsets"]>): SubordinateRecord {
  return [time.high, time.low, height.type, roundTo(height.high, 3), roundTo(height.low, 3)];
}

async function buildStationFile(): Promise<StationFile> {
  const { stations } = await import("@neaps/tide-database");
  const file: StationFile = { formatVersion: 1, coordinates: [], stations: [], harmonics: [] };
  const harmonicIndexesById = new Map<string, number>();
  for (const station of stations.filter(isPredictable)) {
    // A subordinate station reports the constituents and datums of its reference station.
    const offsets = station.type === "subordinate" ? station.offsets : undefined;
    const referenceId = offsets?.reference ?? station.id;
    const harmonicIndex =
      harmonicIndexesById.get(referenceId) ?? file.harmonics.push(JSON.stringify(buildHarmonicRecord(station))) - 1;
    harmonicIndexesById.set(referenceId, harmonicIndex);
    const id = station.id.replace("noaa/", "");
    const record: StationRecord = [id, station.name, harmonicIndex, offsets ? buildSubordinateRecord(offsets) : null];
    file.coordinates.push(roundTo(station.latitude, 4), roundTo(station.longitude, 4));
    file.stations.push(JSON.stringify(record));
  }
  return file;
}

void buildStationFile().then((file) => writeFileSync(OUTPUT_PATH, JSON.stringify(file)));
