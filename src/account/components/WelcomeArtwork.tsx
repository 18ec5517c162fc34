import { useEffect, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, G, Path, Rect, Text as SvgText } from "react-native-svg";

import { DEFAULT_WAYPOINT_COLOUR } from "@/records/types";
import { adaptColor, type ColorRole } from "@/ui/palette";
import { RADIUS, useTheme } from "@/ui/theme";

/** Depth areas and land, from deep to dry. */
const AREAS: readonly { fill: ColorRole; stroke: ColorRole; path: string }[] = [
  { fill: "waterDeep", stroke: "contour", path: "M-5 172C40 186 84 166 118 138S150 84 186 62 226 22 220-5H-5Z" },
  {
    fill: "waterShallow",
    stroke: "safetyContour",
    path: "M-5 142C30 154 72 138 94 114S118 66 150 48 182 16 178-5H-5Z",
  },
  { fill: "waterShallowest", stroke: "contour", path: "M-5 118C26 126 58 116 74 94S96 52 124 36 150 12 146-5H-5Z" },
  { fill: "drying", stroke: "drying", path: "M-5 98C18 106 46 100 58 80S76 42 102 28 126 8 124-5H-5Z" },
  { fill: "land", stroke: "coastline", path: "M-5 84 14 90 26 82 40 84 47 68 44 54 62 46 70 28 92 20 106-5H-5Z" },
  { fill: "waterDeep", stroke: "contour", path: "M196 245C190 206 222 190 236 160S244 96 286 84 340 104 365 96V245Z" },
  {
    fill: "waterShallow",
    stroke: "safetyContour",
    path: "M232 245C230 214 256 200 268 178S290 146 320 148 350 150 365 142V245Z",
  },
  {
    fill: "waterShallow",
    stroke: "safetyContour",
    path: "M260 118C260 102 282 96 296 102S312 122 296 128 260 134 260 118Z",
  },
  { fill: "waterShallowest", stroke: "contour", path: "M258 245C260 220 280 208 290 190S330 170 365 168V245Z" },
  { fill: "land", stroke: "coastline", path: "M284 245 290 222 306 214 312 198 334 192 346 196 365 186V245Z" },
];

const SOUNDINGS = [
  [104, 74, 9],
  [44, 136, 12],
  [150, 78, 21],
  [52, 218, 48],
  [142, 214, 52],
  [180, 112, 44],
  [246, 40, 39],
  [304, 58, 46],
  [310, 140, 24],
  [222, 216, 19],
] as const;

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/** A fictional chart with a route to a saved spot. It is hidden while the keyboard is open. */
export function WelcomeArtwork() {
  const { name, colors } = useTheme();
  const { height } = useWindowDimensions();
  if (useIsKeyboardVisible()) return null;
  return (
    <View aria-hidden style={[styles.frame, { height: Math.min(280, height - 520) }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={240} fill={colors.waterDeepest} />
        {AREAS.map(({ fill, stroke, path }) => (
          <Path key={path} d={path} fill={colors[fill]} stroke={colors[stroke]} strokeLinejoin="round" />
        ))}
        {SOUNDINGS.map(([x, y, depth]) => (
          <SvgText
            key={`${x} ${y}`}
            x={x}
            y={y}
            fill={colors.sounding}
            fontSize={11}
            fontStyle="italic"
            fontFamily="sans-serif"
          >
            {depth}
          </SvgText>
        ))}
        <Path d="M96 188 196 160 268 120" fill="none" stroke={colors.route} strokeWidth={3.5} strokeLinejoin="round" />
        <Circle cx={96} cy={188} r={19} fill={colors.accent} opacity={0.16} />
        <Path
          d="M109 184 88 200 91 189 83 181Z"
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <G transform="translate(280 114)">
          <Circle r={17} fill={adaptColor(DEFAULT_WAYPOINT_COLOUR, name)} stroke={colors.card} strokeWidth={3} />
          <Path d="M11 0C7-7-2-7-6-1L-11-5V5L-6 1C-2 7 7 7 11 0Z" fill={colors.card} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.sheet, overflow: "hidden", marginBottom: 8 } });
