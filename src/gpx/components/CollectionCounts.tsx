import type { Collection } from "@/gpx/collection";
import { Card } from "@/ui/Card";
import { Stat, StatRow } from "@/ui/Stat";

export function CollectionCounts({ items: { waypoints, routes, tracks } }: { items: Collection }) {
  return (
    <Card>
      <StatRow>
        {Object.entries({ Waypoints: waypoints, Routes: routes, Tracks: tracks }).map(([label, { length }]) => (
          <Stat key={label} label={label} quantity={{ value: length.toLocaleString("en-US"), unit: "" }} />
        ))}
      </StatRow>
    </Card>
  );
}
