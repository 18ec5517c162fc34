import Svg, { Path, Rect } from "react-native-svg";

import { LOGO } from "@/about/logo";
import { useTheme } from "@/ui/theme";

export function Logo({ size = 72 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={colors.accent} />
      {LOGO.strokePaths.map((path) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Path d={LOGO.fillPath} fill={colors.onAccent} />
    </Svg>
  );
}
