import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from "react-native-svg";

import { PictureChoice } from "@/layers/components/PictureChoice";
import { updateSettings, useSettings } from "@/settings/state";
import { adaptColor, type Palette, PALETTES } from "@/ui/palette";
import { useTheme } from "@/ui/theme";

const SHALLOWS = "M0 0H78C84 14 66 20 64 34S44 60 30 58 8 66 0 62ZM120 72H66C70 58 84 60 92 48S110 36 120 38Z";
const SHOALS = "M0 0H64C68 12 54 16 52 29S36 49 25 47 6 54 0 50ZM120 72H82C86 65 94 65 100 56S113 48 120 49Z";
const LAND =
  "M0 0H50C52 8 44 10 40 17S42 30 33 33 20 30 13 37 4 38 0 38ZM120 72H97C101 68 104 69 108 63S116 58 120 59Z";

/** A dim amber form of the day palette, so that its tile does not dazzle at night. */
const DIMMED_DAY: Palette = {
  ...PALETTES.night,
  waterDeepest: "#6B3A1C",
  waterShallow: "#5A2F16",
  waterShallowest: "#4A2510",
  land: "#7D5124",
  coastline: "#2E1708",
};

function ChartPicture({ colors }: { colors: Palette }) {
  const { name: theme } = useTheme();
  return (
    <>
      <Rect width={120} height={72} fill={colors.waterDeepest} />
      <Path d={SHALLOWS} fill={colors.waterShallow} stroke={colors.contour} strokeWidth={0.6} />
      <Path d={SHOALS} fill={colors.waterShallowest} stroke={colors.safetyContour} strokeWidth={0.8} />
      <Path d={LAND} fill={colors.land} stroke={colors.coastline} strokeWidth={0.8} />
      <Path d="M46 72L70 48 90 24 104 0" fill="none" stroke={colors.route} strokeWidth={1.6} />
      <Path d="M98 36l3.5-8 3.5 8Z" fill={adaptColor("#E0342B", theme)} />
      <Circle cx={77} cy={25} r={2.6} fill={adaptColor("#1A9A52", theme)} />
    </>
  );
}

/** With `rightColors`, the right half is drawn in those. */
function ThemePicture({ colors, rightColors }: { colors: Palette; rightColors?: Palette }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 120 72" preserveAspectRatio="xMidYMid slice">
      <ChartPicture colors={colors} />
      {rightColors && (
        <>
          <Defs>
            <ClipPath id="rightHalf">
              <Path d="M78 0H120V72H42Z" />
            </ClipPath>
          </Defs>
          <G clipPath="url(#rightHalf)">
            <ChartPicture colors={rightColors} />
          </G>
        </>
      )}
    </Svg>
  );
}

export function ThemeTiles() {
  const day = useTheme().name === "night" ? DIMMED_DAY : PALETTES.day;
  return (
    <PictureChoice
      label="Theme"
      pictureHeight={68}
      value={useSettings().theme}
      onChange={(theme) => updateSettings({ theme })}
      options={[
        { value: "day", label: "Day", picture: <ThemePicture colors={day} /> },
        { value: "night", label: "Night", picture: <ThemePicture colors={PALETTES.night} /> },
        { value: "auto", label: "Auto", picture: <ThemePicture colors={day} rightColors={PALETTES.night} /> },
      ]}
    />
  );
}
