/** The format that scripts/buildTideStations.ts writes. Records are JSON strings, so only those in use are parsed. */
export type StationFile = {
  formatVersion: number;
  /** Latitude and longitude of each station, in turn. */
  coordinates: number[];
  /** One StationRecord for each station. */
  stations: string[];
  /** One HarmonicRecord for each reference station. */
  harmonics: string[];
};

export type StationRecord = [id: string, name: string, harmonicIndex: number, offsets: SubordinateRecord | null];

/** `meanLevelM` is above chart datum. Phases are relative to Greenwich. */
export type HarmonicRecord = [meanLevelM: number, constituents: [name: string, amplitudeM: number, phaseDeg: number][]];

/** Heights are factors for `ratio`, and metres to add for `fixed`. */
export type SubordinateRecord = [
  highDelayMin: number,
  lowDelayMin: number,
  heightType: "ratio" | "fixed",
  highHeight: number,
  lowHeight: number,
];
