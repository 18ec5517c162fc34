import Svg, { Circle, Line, Path, Rect } from "react-native-svg";

import { containsTime, type TimeSpan } from "@/tides/calendar";
import type { TidePrediction } from "@/tides/prediction";
import { useTheme } from "@/ui/theme";

const SEGMENT_COUNT = 96;
const PADDING_PT = 9;
/** Keeps a tide of a few centimetres from being drawn as tall as one of metres. */
const MIN_DRAWN_RANGE_M = 0.3;

type Props = {
  /** Without a prediction, only day and night are drawn. */
  prediction: TidePrediction | undefined;
  span: TimeSpan;
  daylightSpans: readonly TimeSpan[];
  markedMs: number;
  width: number;
  height: number;
};

/** The water level over `span`, with night shaded and chart datum dashed. */
export function TideCurve({ prediction, span, daylightSpans, markedMs, width, height }: Props) {
  const { name, colors } = useTheme();
  const durationMs = span.endMs - span.startMs;
  const getX = (timeMs: number) => Math.max(0, Math.min(1, (timeMs - span.startMs) / durationMs)) * width;
  const levelsM = Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => prediction?.getLevelM(span.startMs + (index / SEGMENT_COUNT) * durationMs) ?? 0,
  );
  const lowestM = Math.min(0, ...levelsM);
  const rangeM = Math.max(MIN_DRAWN_RANGE_M, Math.max(...levelsM) - lowestM);
  const getY = (levelM: number) => height - PADDING_PT - ((levelM - lowestM) / rangeM) * (height - 2 * PADDING_PT);
  const curve = `M${levelsM.map((levelM, index) => `${(index / SEGMENT_COUNT) * width} ${getY(levelM)}`).join("L")}`;
  const [nightFill, dayFill] =
    name === "day" ? [colors.separator, colors.card] : [colors.background, colors.accentTint];

  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect width={width} height={height} fill={nightFill} opacity={0.7} />
      {daylightSpans.map(({ startMs, endMs }) => (
        <Rect key={startMs} x={getX(startMs)} width={getX(endMs) - getX(startMs)} height={height} fill={dayFill} />
      ))}
      {prediction && (
        <>
          <Path
            d={`${curve}V${height}H0Z`}
            fill={name === "day" ? colors.waterShallowest : colors.accent}
            opacity={name === "day" ? 0.5 : 0.18}
          />
          <Line x2={width} y1={getY(0)} y2={getY(0)} stroke={colors.secondaryText} strokeDasharray="2 4" />
          <Path d={curve} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round" />
          {containsTime(span, markedMs) && (
            <Circle
              cx={getX(markedMs)}
              cy={getY(prediction.getLevelM(markedMs))}
              r={6}
              fill={colors.accent}
              stroke={colors.card}
              strokeWidth={2}
            />
          )}
        </>
      )}
    </Svg>
  );
}
