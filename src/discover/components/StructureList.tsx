import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import type { OverlayShape } from "@/chart/messages";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { StructureSheet } from "@/discover/components/StructureSheet";
import { getDanger, getSummary, getTitle, toWaypointFields } from "@/discover/descriptions";
import type { Structure } from "@/discover/filters";
import { useRecords } from "@/records/hooks";
import { waypointStore } from "@/records/stores";
import { useFormatters } from "@/settings/formatters";
import { useSettings } from "@/settings/state";
import { RowGroup } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { pushSheet } from "@/ui/sheets";
import { Text } from "@/ui/Text";
import { GUTTER, useTheme } from "@/ui/theme";
import { showToast } from "@/ui/toast";
import { Touchable } from "@/ui/Touchable";
import { saveWaypoint } from "@/waypoints/actions";

function openStructure(structure: Structure | undefined): void {
  if (structure) pushSheet(<StructureSheet structure={structure} />);
}

function StructureRow({ structure, rank }: { structure: Structure; rank: number }) {
  const { colors } = useTheme();
  const formatters = useFormatters();
  const title = getTitle(structure);
  const danger = getDanger(structure, useSettings().safetyM, formatters);
  const isSaved = useRecords(waypointStore).some(({ lat, lon }) => lat === structure.lat && lon === structure.lon);
  return (
    <View style={styles.container}>
      <Touchable onPress={() => openStructure(structure)} style={styles.row}>
        <View style={[styles.disc, { backgroundColor: colors.text }]}>
          <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.2}>
            {rank}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          <Text variant="secondary">{getSummary(structure, formatters)}</Text>
          {danger && (
            <View style={styles.danger}>
              <Icon glyph={TriangleAlert} color="danger" size={14} />
              <Text variant="caption" color="danger" style={styles.texts}>
                {danger.title}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={isSaved ? BookmarkCheck : BookmarkPlus}
        color={isSaved ? "success" : "accent"}
        label={isSaved ? `${title} is saved` : `Save ${title}`}
        onPress={() =>
          isSaved ? showToast("Already in your waypoints") : void saveWaypoint(toWaypointFields(structure, formatters))
        }
      />
    </View>
  );
}

/** Numbered rows, with the same numbers as pins on the chart. */
export function StructureList({ structures, title }: { structures: readonly Structure[]; title?: string }) {
  const pins = structures.map(({ id, lat, lon }, index): OverlayShape => ({
    id,
    kind: "pin",
    position: { lat, lon },
    color: "text",
    text: String(index + 1),
  }));
  useChartOverlay("discover", pins, {
    zIndex: Z_INDEX.discover,
    onTap: (shapeId) => openStructure(structures.find(({ id }) => id === shapeId)),
  });
  return (
    <RowGroup title={title}>
      {structures.map((structure, index) => (
        <StructureRow key={structure.id} structure={structure} rank={index + 1} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  row: {
    flex: 1,
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: GUTTER.small,
    paddingLeft: GUTTER.large - 2,
    paddingVertical: 8,
  },
  disc: { width: 34, height: 34, borderRadius: 17, alignItems: "center", justifyContent: "center" },
  texts: { flex: 1, gap: 1 },
  danger: { flexDirection: "row", alignItems: "center", gap: 4, paddingTop: 1 },
});
