import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TOUCH } from "@/src/styles/theme/scale";

/** Large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  style,
  ...rest
}: PressableProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minHeight: TOUCH, opacity: pressed ? 0.6 : 1 },
        style,
      ]}
      {...rest}
    />
  );
}
