import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";

type Props = { title: string; subtitle?: string; action?: ReactNode; onClose(): void };

/** The subtitle has the sheet's full width, below the title and its buttons. */
export function SheetTitle({ title, subtitle, action, onClose }: Props) {
  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        {action}
        <IconButton icon={X} label="Close" color="text" background="separator" onPress={onClose} />
      </View>
      {!!subtitle && (
        <Text variant="secondary" maxFontSizeMultiplier={1.3} style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", marginRight: -5 },
  title: { flex: 1, paddingVertical: 7 },
  subtitle: { marginTop: -5, pointerEvents: "none" },
});
