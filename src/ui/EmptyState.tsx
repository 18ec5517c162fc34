import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/ui/Button";
import { Icon, type IconGlyph } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { GUTTER, useTheme } from "@/ui/theme";
import type { ToastAction } from "@/ui/toast";

type Props = { icon: IconGlyph; title: string; detail?: string; action?: ToastAction };

export function EmptyState({ icon, title, detail, action }: Props) {
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: useTheme().colors.accentTint }]}>
        <Icon glyph={icon} size={30} />
      </View>
      <Text variant="headline" style={styles.centered}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="secondary" style={styles.centered}>
          {detail}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button variant="secondary" label={action.label} onPress={action.onPress} />
        </View>
      )}
    </View>
  );
}

export function LoadingState({ label }: { label: string }) {
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={useTheme().colors.accent} />
      <Text variant="secondary" style={styles.centered}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: GUTTER.small, padding: 24 },
  disc: { width: 64, height: 64, borderRadius: 32, alignItems: "center", justifyContent: "center" },
  action: { minWidth: 200, maxWidth: "100%", marginTop: 4 },
  centered: { textAlign: "center" },
});
