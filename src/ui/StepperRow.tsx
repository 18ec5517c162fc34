import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import type { IconGlyph } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { useWindowClass } from "@/ui/layout";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

type Props = {
  title: string;
  icon?: IconGlyph;
  value: number;
  valueText: string;
  /** In the unit of `value`. Each press moves to the next multiple. */
  step: number;
  min: number;
  max: number;
  onChange(value: number): void;
};

const TOLERANCE = 1e-6;

export function StepperRow({ title, icon, value, valueText, step, min, max, onChange }: Props) {
  const { hasLargeText } = useWindowClass();
  const lowerValue = Math.max(min, (Math.ceil(value / step - TOLERANCE) - 1) * step);
  const higherValue = Math.min(max, (Math.floor(value / step + TOLERANCE) + 1) * step);
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${title.toLowerCase()}`}
        background="accentTint"
        isDisabled={value <= min}
        onPress={() => onChange(lowerValue)}
      />
      <Text variant="headline" aria-live="polite" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${title.toLowerCase()}`}
        background="accentTint"
        isDisabled={value >= max}
        onPress={() => onChange(higherValue)}
      />
    </View>
  );
  if (!hasLargeText) return <Row title={title} icon={icon} trailing={stepper} />;
  return (
    <View>
      <Row title={title} icon={icon} />
      <View style={styles.ownLine}>{stepper}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  ownLine: { paddingHorizontal: 8, paddingBottom: 8 },
  value: { minWidth: 60, textAlign: "center", fontVariant: ["tabular-nums"] },
});
