import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Line, Text } from "react-native-svg";
import { usePalette } from "@/src/contexts/PaletteContext";
import { FONT } from "@/src/styles/theme/fonts";

const WIDTH = 320;
const HEIGHT = 150;
export const PLOT = { left: 30, width: 280, top: 10, bottom: 128 };

/** A round top for the axis, in minutes. */
export function axisTop(values: number[]): number {
  return Math.ceil(Math.max(20, ...values) / 20) * 20;
}

export function yOf(minutes: number, top: number): number {
  return PLOT.bottom - (minutes / top) * (PLOT.bottom - PLOT.top);
}

interface ChartFrameProps extends PropsWithChildren {
  summary: string;
  top: number;
  ticks: { x: number; label: string }[];
}

export function ChartFrame({
  summary,
  top,
  ticks,
  children,
}: ChartFrameProps): ReactElement {
  const { muted, hairline } = usePalette();
  const lettering = { fill: muted, fontSize: 11, fontFamily: FONT.medium };
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {[0, top / 2, top].map((minutes) => (
          <G key={minutes}>
            <Line
              x1={PLOT.left}
              x2={PLOT.left + PLOT.width}
              y1={yOf(minutes, top)}
              y2={yOf(minutes, top)}
              stroke={hairline}
            />
            <Text
              x={PLOT.left - 6}
              y={yOf(minutes, top) + 4}
              textAnchor="end"
              {...lettering}
            >
              {String(minutes)}
            </Text>
          </G>
        ))}
        {children}
        {ticks.map(({ x, label }) => (
          <Text key={x} x={x} y={HEIGHT - 5} textAnchor="middle" {...lettering}>
            {label}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
