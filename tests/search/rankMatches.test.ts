import { sortRecords } from "@/lists/sortRecords";
import type { SyncedRecord } from "@/records/types";
import { createIndexEntry, rankMatches } from "@/search/rankMatches";

const ORIGIN = { lat: 42, lon: -70 };

function findNames(query: string, items: { name: string; lat?: number; keywords?: string }[], limit = 10) {
  const index = items.map(({ name, lat = 42, keywords }) => createIndexEntry({ name, lat, lon: -70 }, keywords));
  return rankMatches([index], query, ORIGIN, limit).map(({ name }) => name);
}

it("ignores case, accents and apostrophes", () => {
  expect(findNames("ILE finns", [{ name: "Île Finn’s" }])).toEqual(["Île Finn’s"]);
});

it("requires every word, in any order", () => {
  expect(findNames("ledge boston", [{ name: "Boston Ledge" }, { name: "Hunt Ledge" }])).toEqual(["Boston Ledge"]);
});

it("ranks the nearer of two equal matches first", () => {
  expect(
    findNames("ramp", [
      { name: "Far ramp", lat: 42.5 },
      { name: "Near ramp", lat: 42.01 },
    ]),
  ).toEqual(["Near ramp", "Far ramp"]);
});

it("ranks the start of a word above a nearer match inside a word", () => {
  expect(findNames("ramp", [{ name: "Tramp rock" }, { name: "Town ramp", lat: 42.2 }])).toEqual([
    "Town ramp",
    "Tramp rock",
  ]);
});

it("matches keywords", () => {
  expect(findNames("ebb", [{ name: "Weed edge", keywords: "Best on the ebb" }])).toEqual(["Weed edge"]);
});

it("keeps the best matches within the limit", () => {
  const items = [3, 1, 4, 2].map((rank) => ({ name: `Mark ${rank}`, lat: 42 + rank / 10 }));
  expect(findNames("mark", items, 2)).toEqual(["Mark 1", "Mark 2"]);
});

it("sorts numbered names by value", () => {
  const records = ["Mark 10", "mark 9", "Île"].map((name) => ({ name }) as SyncedRecord);
  expect(sortRecords(records, "name", null).map(({ name }) => name)).toEqual(["Île", "mark 9", "Mark 10"]);
});
