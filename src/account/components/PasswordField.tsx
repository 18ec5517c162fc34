import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ComponentProps, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

export function PasswordField(props: ComponentProps<typeof TextField>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText" style={styles.label}>
        {props.label}
      </Text>
      <View style={styles.row}>
        <View style={styles.input}>
          <TextField isLabelHidden secureTextEntry={!isVisible} autoCapitalize="none" autoCorrect={false} {...props} />
        </View>
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            label={`${isVisible ? "Hide" : "Show"} ${props.label.toLowerCase()}`}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  label: { paddingHorizontal: 4 },
  row: { flexDirection: "row", gap: 4 },
  input: { flex: 1 },
  toggle: { paddingTop: 2 },
});
