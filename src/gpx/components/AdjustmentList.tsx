import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Adjustment, AdjustmentKind } from "@/gpx/types";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const PAGE_SIZE = 30;
/** Up to this many changes in all are shown without a tap. */
const MAX_EXPANDED_COUNT = 3;

const TITLES: Record<AdjustmentKind, string> = {
  itemSkipped: "Can’t be imported",
  duplicateSkipped: "Duplicates skipped",
  pointsSkipped: "Invalid points skipped",
  valuesSkipped: "Details left out",
  routeSplit: "Long routes split",
  routeConverted: "Routes made waypoints",
  nameShortened: "Names shortened",
  notesShortened: "Notes shortened",
  nameAssigned: "Names added",
};

export function AdjustmentList({ adjustments }: { adjustments: readonly Adjustment[] }) {
  const groups = useMemo(
    () =>
      Object.entries(TITLES)
        .map(([kind, title]) => ({ title, members: adjustments.filter((adjustment) => adjustment.kind === kind) }))
        .filter(({ members }) => members.length > 0),
    [adjustments],
  );
  if (groups.length === 0) return null;
  return (
    <RowGroup title="What changes on import">
      {groups.map((group) => (
        <AdjustmentGroup key={group.title} {...group} isInitiallyExpanded={adjustments.length <= MAX_EXPANDED_COUNT} />
      ))}
    </RowGroup>
  );
}

type GroupProps = { title: string; members: Adjustment[]; isInitiallyExpanded: boolean };

function AdjustmentGroup({ title, members, isInitiallyExpanded }: GroupProps) {
  const [shownCount, setShownCount] = useState(isInitiallyExpanded ? PAGE_SIZE : 0);
  const isExpanded = shownCount > 0;
  const summary = (
    <View style={styles.summary}>
      <Text variant="secondary">{members.length.toLocaleString("en-US")}</Text>
      <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
    </View>
  );
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setShownCount(isExpanded ? 0 : PAGE_SIZE)}>
        <Row title={title} trailing={summary} />
      </Touchable>
      {isExpanded && (
        <View style={styles.messages}>
          {members.slice(0, shownCount).map(({ message }, index) => (
            <Text key={index} variant="secondary">
              {message}
            </Text>
          ))}
          {members.length > shownCount && (
            <Button variant="plain" label="Show more" onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 8, paddingRight: 6 },
  messages: { gap: 6, paddingHorizontal: GUTTER.large - 2, paddingBottom: GUTTER.small, marginTop: -6 },
});
