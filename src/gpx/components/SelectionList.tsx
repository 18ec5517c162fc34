import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import RouteGlyph from "lucide-react-native/icons/route";
import Spline from "lucide-react-native/icons/spline";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { toText } from "@/geo/units";
import { CollectionCounts } from "@/gpx/components/CollectionCounts";
import { ListCell } from "@/gpx/components/ListCell";
import type { Selection } from "@/gpx/components/useSelection";
import type { GpxRoute, GpxTrack, GpxWaypoint } from "@/gpx/types";
import { useFormatters, type Formatters } from "@/settings/formatters";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER, useTheme } from "@/ui/theme";
import { formatDate } from "@/ui/time";
import { Touchable } from "@/ui/Touchable";
import { formatCount } from "@/utils/text";

export const KIND_GLYPHS = { waypoint: MapPin, route: RouteGlyph, track: Spline };

/** On a narrow screen a position then wraps between its latitude and longitude. */
const NO_BREAK_SPACE = "\u00a0";

type ListedTrack = Pick<GpxTrack, "name" | "distanceM" | "startedAt">;

function describeItem(
  item: GpxWaypoint | GpxRoute | ListedTrack,
  { formatDepth, formatDistance, formatPosition }: Formatters,
) {
  if ("lat" in item) {
    const depth =
      item.depthM === undefined ? "" : ` · ${toText(formatDepth(item.depthM)).replace(" ", NO_BREAK_SPACE)}`;
    return {
      icon: KIND_GLYPHS.waypoint,
      subtitle: formatPosition(item).replace(/(?<![NS]) /g, NO_BREAK_SPACE) + depth,
    };
  }
  if ("lengthM" in item) {
    const subtitle = `Route · ${toText(formatDistance(item.lengthM))} · ${formatCount(item.points.length, "point")}`;
    return { icon: KIND_GLYPHS.route, subtitle };
  }
  const date = item.startedAt ? ` · ${formatDate(Date.parse(item.startedAt))}` : "";
  return { icon: KIND_GLYPHS.track, subtitle: `Track · ${toText(formatDistance(item.distanceM))}${date}` };
}

function Checkmark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  const checkedStyle = { borderColor: colors.accent, backgroundColor: colors.accent };
  return (
    <View style={[styles.checkmark, isChecked ? checkedStyle : { borderColor: colors.secondaryText }]}>
      {isChecked && <Icon glyph={Check} color="onAccent" size={16} />}
    </View>
  );
}

type Props<W, R, T> = { title: string; subtitle: string; selection: Selection<W, R, T>; children?: ReactNode };

/** A title, the selected counts, `children`, and a checkbox row for each item. */
export function SelectionList<W extends GpxWaypoint, R extends GpxRoute, T extends ListedTrack>({
  title,
  subtitle,
  selection,
  children,
}: Props<W, R, T>) {
  const formatters = useFormatters();
  const { allItems } = selection;
  const header = (
    <View style={styles.header}>
      <View>
        <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      {allItems.length > 0 && <CollectionCounts items={selection.selectedItems} />}
      {children}
    </View>
  );
  return (
    <FlashList
      data={allItems}
      extraData={selection.selectedItems}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => {
        const isSelected = selection.isSelected(item);
        return (
          <ListCell index={index} count={allItems.length}>
            <Touchable role="checkbox" aria-checked={isSelected} onPress={() => selection.toggleItem(item)}>
              <Row
                title={item.name}
                {...describeItem(item, formatters)}
                trailing={<Checkmark isChecked={isSelected} />}
              />
            </Touchable>
          </ListCell>
        );
      }}
    />
  );
}

export function SelectAllButton({ isAllSelected, toggleAll }: { isAllSelected: boolean; toggleAll(): void }) {
  return <Button variant="plain" label={isAllSelected ? "Select none" : "Select all"} onPress={toggleAll} />;
}

const styles = StyleSheet.create({
  header: { gap: GUTTER.small, paddingBottom: GUTTER.small },
  checkmark: {
    width: 24,
    height: 24,
    marginRight: 6,
    borderWidth: 1.5,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
  },
});
