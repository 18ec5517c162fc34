import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { PRESSED_OPACITY } from "@/ui/theme";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A Pressable with a button role and feedback while pressed or disabled. */
export function Touchable({ style, disabled, ...props }: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }, disabled && { opacity: 0.45 }]}
      {...props}
    />
  );
}
