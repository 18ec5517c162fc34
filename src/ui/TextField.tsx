import { type Ref, use, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { getServices } from "@/platform/services";
import { IsInsideSheetContext } from "@/ui/sheets";
import { Text } from "@/ui/Text";
import { GUTTER, useTheme } from "@/ui/theme";

type Props = Omit<TextInputProps, "style"> & {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, isLabelHidden, error, onFocus, onBlur, ...props }: Props) {
  const { name, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { SheetTextInput } = getServices();
  const Input = use(IsInsideSheetContext) ? SheetTextInput : TextInput;
  const borderColor = error ? colors.danger : isFocused ? colors.accent : colors.separator;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="secondaryText" style={styles.note}>
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        keyboardAppearance={name === "night" ? "dark" : "light"}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { backgroundColor: colors.card, color: colors.text, borderColor },
        ]}
        {...props}
      />
      {!!error && (
        <Text role="alert" variant="secondary" color="danger" style={styles.note}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  note: { paddingHorizontal: 4 },
  input: {
    minHeight: 48,
    borderRadius: 14,
    borderWidth: 1.5,
    paddingHorizontal: GUTTER.small,
    paddingVertical: 10,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 84, textAlignVertical: "top" },
});
