import { StyleSheet, View } from "react-native";

import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

/** Without `onCancel` the button is disabled. */
type Props = { label: string; fraction: number; onCancel?(): void };

export function ProgressCard({ label, fraction, onCancel }: Props) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <Card>
      <View style={styles.labels}>
        <Text variant="headline" style={styles.label}>
          {label}
        </Text>
        <Text variant="secondary" style={styles.percent}>{`${percent}%`}</Text>
      </View>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.separator }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
      <Button variant="plain" label="Cancel" isDisabled={!onCancel} onPress={() => onCancel?.()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", alignItems: "center", gap: 8 },
  label: { flex: 1 },
  percent: { fontVariant: ["tabular-nums"] },
  bar: { height: 8, borderRadius: 4 },
});
