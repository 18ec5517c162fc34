import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { WAYPOINT_ICON_NAMES } from "@/records/types";
import { Card, Separator } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { IconDisc } from "@/ui/IconDisc";
import { adaptColor } from "@/ui/palette";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { getWaypointGlyph, WAYPOINT_COLOURS } from "@/waypoints/appearance";

type Props = { icon: string; colour: string; onChange(changes: { icon: string } | { colour: string }): void };

function Option({
  label,
  isSelected,
  onPress,
  children,
}: {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}) {
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress} style={styles.option}>
      {children}
    </Touchable>
  );
}

export function AppearancePicker({ icon, colour, onChange }: Props) {
  const { name: theme, colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Icon" style={styles.options}>
        {WAYPOINT_ICON_NAMES.map((name) => (
          <Option key={name} label={`${name} icon`} isSelected={name === icon} onPress={() => onChange({ icon: name })}>
            {name === icon ? (
              <IconDisc glyph={getWaypointGlyph(name)} hexColor={colour} />
            ) : (
              <Icon glyph={getWaypointGlyph(name)} color="secondaryText" />
            )}
          </Option>
        ))}
      </View>
      <Separator />
      <View role="radiogroup" aria-label="Colour" style={styles.options}>
        {Object.entries(WAYPOINT_COLOURS).map(([name, hexColor]) => (
          <Option
            key={name}
            label={name}
            isSelected={hexColor === colour}
            onPress={() => onChange({ colour: hexColor })}
          >
            <View style={[styles.ring, { borderColor: hexColor === colour ? colors.text : colors.card }]}>
              <View style={[styles.swatch, { backgroundColor: adaptColor(hexColor, theme) }]}>
                {/* Every colour is amber at night, so its initial tells them apart. */}
                {theme === "night" && (
                  <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1}>
                    {name[0]}
                  </Text>
                )}
              </View>
            </View>
          </Option>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 4, paddingVertical: 4, gap: 4 },
  options: { flexDirection: "row", flexWrap: "wrap" },
  option: { width: "16.6%", height: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
  ring: { padding: 2, borderWidth: 2, borderRadius: 20 },
  swatch: { width: 28, height: 28, borderRadius: 14, alignItems: "center", justifyContent: "center" },
});
