import ExternalLink from "lucide-react-native/icons/external-link";
import { StyleSheet, View } from "react-native";

import type { Description, Fact } from "@/chartObjects/description";
import { getServices } from "@/platform/services";
import { RowGroup } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { showError } from "@/ui/toast";
import { Touchable } from "@/ui/Touchable";

function FactRow({ label, text, url }: Fact) {
  const texts = (
    <View style={styles.texts}>
      <Text variant="caption">{label}</Text>
      <Text color={url ? "accent" : "text"}>{text}</Text>
    </View>
  );
  if (!url)
    return (
      <View accessible style={styles.row}>
        {texts}
      </View>
    );
  const openUrl = () =>
    getServices()
      .system.openUrl(url)
      .catch((error: unknown) => showError(`Couldn’t open ${text}.`, error));
  return (
    <Touchable role="link" aria-label={`${label} ${text}`} onPress={openUrl} style={styles.row}>
      {texts}
      <Icon glyph={ExternalLink} size={18} />
    </Touchable>
  );
}

export function DescriptionCards({ description: { category, warning, facts, note } }: { description: Description }) {
  const rows: Fact[] = [
    ...(category ? [{ label: "What it is", text: category }] : []),
    ...facts,
    ...(note ? [{ label: "Note", text: note }] : []),
  ];
  return (
    <>
      {!!warning && <Notice tone="warning" title={warning} />}
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((fact) => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GUTTER.small,
    paddingHorizontal: GUTTER.large - 2,
    paddingVertical: 9,
  },
  texts: { flex: 1, gap: 2 },
});
