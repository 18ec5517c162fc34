import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { getChartCenter } from "@/chart/camera";
import type { Position } from "@/geo/position";
import { shareRecords } from "@/gpx/shareRecords";
import { ListSummary, SortButton } from "@/lists/components/ListSummary";
import { RecordRow } from "@/lists/components/RecordRow";
import { type SortOrder, sortRecords } from "@/lists/sortRecords";
import { listState, setSelection, toggleSelection } from "@/lists/state";
import { getPosition as getBoatPosition } from "@/location/position";
import { type CopyAttachments, deleteWithUndo } from "@/records/deleteWithUndo";
import { useRecords } from "@/records/hooks";
import type { RecordStore } from "@/records/recordStore";
import type { RecordKind, SyncedRecord, SyncState } from "@/records/types";
import { useSyncStatusText } from "@/sync/statusText";
import { Button, ButtonRow } from "@/ui/Button";
import { formatDate } from "@/ui/time";
import { formatCount } from "@/utils/text";

type Props<T extends SyncedRecord> = {
  kind: RecordKind;
  store: RecordStore<T>;
  /** `detail` precedes the date in the subtitle. */
  describeRecord(record: T): { leading: ReactNode; detail?: string; value?: string };
  /** Enables the sort by distance. Its first value is used throughout. */
  getPosition?(record: T): Position | undefined;
  onOpen(record: T): void;
  copyAttachments?: CopyAttachments;
  emptyState: ReactNode;
  /** Shown below a list that is not empty. */
  footer?: ReactNode;
};

const SYNC_NOTES: Partial<Record<SyncState, string>> = { local: "not synced yet", conflict: "conflict copy" };

/** One tab of Lists: sort, swipe-to-delete and multi-select over a store. */
export function RecordList<T extends SyncedRecord>({
  kind,
  store,
  describeRecord,
  onOpen,
  copyAttachments,
  emptyState,
  footer,
  ...props
}: Props<T>) {
  const records = useRecords(store);
  const { sortOrder, selectedIds } = useSnapshot(listState);
  const syncStatusText = useSyncStatusText();
  // Fixed while the list is open, so that rows do not move under the finger.
  const [{ origin, getPosition }] = useState(() => ({
    origin: getBoatPosition() ?? getChartCenter(),
    getPosition: props.getPosition,
  }));
  const orders: SortOrder[] = getPosition ? ["date", "name", "distance"] : ["date", "name"];
  const order = sortOrder === "distance" && !getPosition ? "date" : sortOrder;
  const sortedRecords = useMemo(
    () => sortRecords(records, order, origin, getPosition),
    [records, order, origin, getPosition],
  );
  if (records.length === 0) return <ScrollView>{emptyState}</ScrollView>;

  const selection = selectedIds ? records.filter(({ id }) => selectedIds.has(id)) : [];
  const isAllSelected = selection.length === records.length;
  const countText = formatCount(records.length, kind);
  const deleteSelection = () => {
    setSelection(null);
    void deleteWithUndo(store, selection, copyAttachments);
  };

  const renderRecord = ({ item: record, index }: { item: T; index: number }) => {
    const { leading, detail, value } = describeRecord(record);
    const note = (syncStatusText !== null && SYNC_NOTES[record.syncState]) || formatDate(Date.parse(record.createdAt));
    return (
      <RecordRow
        id={record.id}
        title={record.name}
        subtitle={detail ? `${detail} · ${note}` : note}
        value={value}
        leading={leading}
        isSelected={selectedIds?.has(record.id)}
        isFirst={index === 0}
        isLast={index === records.length - 1}
        onPress={() => (selectedIds ? toggleSelection(record.id) : onOpen(record))}
        onDelete={() => deleteWithUndo(store, [record], copyAttachments)}
      />
    );
  };

  return (
    <>
      {selectedIds ? (
        <ListSummary text={`${selection.length} selected`}>
          <Button
            variant="plain"
            label={isAllSelected ? "Select none" : "Select all"}
            onPress={() => setSelection(isAllSelected ? [] : records.map(({ id }) => id))}
          />
        </ListSummary>
      ) : (
        <ListSummary text={syncStatusText ? `${countText} · ${syncStatusText}` : countText}>
          <SortButton order={order} orders={orders} />
        </ListSummary>
      )}
      <FlashList
        key={order}
        data={sortedRecords}
        renderItem={renderRecord}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={<View style={styles.listEnd}>{!selectedIds && footer}</View>}
      />
      {selectedIds && (
        <View style={styles.actions}>
          <ButtonRow>
            <Button variant="danger" label="Delete" isDisabled={selection.length === 0} onPress={deleteSelection} />
            <Button
              label="Share"
              isDisabled={selection.length === 0}
              onPress={() => shareRecords({ [`${kind}Ids`]: selection.map(({ id }) => id) })}
            />
          </ButtonRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ listEnd: { paddingTop: 12, paddingBottom: 72 }, actions: { paddingBottom: 12 } });
