import { createContext, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

const MIN_WIDE_WINDOW_WIDTH = 560;
const MIN_TALL_WINDOW_HEIGHT = 640;
const MAX_NARROW_WINDOW_WIDTH = 360;
const MAX_STANDARD_FONT_SCALE = 1.4;

type WindowClass = {
  /** A small phone in portrait. */
  isNarrow: boolean;
  /** Landscape or a tablet. */
  isWide: boolean;
  /** Landscape or a small phone. */
  isShort: boolean;
  isLandscapePhone: boolean;
  /** Two texts side by side would break within words. */
  hasLargeText: boolean;
};

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WINDOW_WIDTH;
  const isShort = height < MIN_TALL_WINDOW_HEIGHT;
  return {
    isNarrow: width <= MAX_NARROW_WINDOW_WIDTH,
    isWide,
    isShort,
    isLandscapePhone: isWide && isShort,
    hasLargeText: fontScale > MAX_STANDARD_FONT_SCALE,
  };
}

/** Returns a view's height and its onLayout handler. */
export function useLayoutHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  // A view that is hidden or under another screen reports a height of zero.
  return [height, ({ nativeEvent: { layout } }) => setHeight((previous) => Math.ceil(layout.height) || previous)];
}

/** True for cards above the chart that have to share its height with other cards. */
export const IsCompactContext = createContext(false);
