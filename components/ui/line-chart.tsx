import { Fragment, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { color, ink } from '@/src/theme';

interface Point {
  /** Its place along the axis, from 0. A step with no point breaks the line. */
  step: number;
  label: string;
  value: number;
}

const MARGIN = { left: 40, right: 22, top: 10, bottom: 24 };
const LABEL_WIDTH = 72;
const LETTERING = { fill: ink.muted, fontSize: 11, fontFamily: Platform.select({ web: 'inherit' }) };

/** Round whole numbers that span the values. */
function ticksFor(values: number[]): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const rough = Math.max((high - low) / 3, 1);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const gap = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  const first = Math.floor(low / gap);
  return Array.from(
    { length: Math.max(Math.ceil(high / gap) - first, 1) + 1 },
    (_unused, index) => (first + index) * gap,
  );
}

function unbrokenRuns(points: Point[]): Point[][] {
  const runs: Point[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    if (run?.at(-1)?.step === point.step - 1) run.push(point);
    else runs.push([point]);
  }
  return runs;
}

export function LineChart({ points }: { points: Point[] }): ReactElement {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const height = useIsWide() ? 200 : 132;
  const ticks = ticksFor(points.map(({ value }) => value));
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const lastStep = points.at(-1)?.step ?? 0;
  const stepWidth = (width - MARGIN.left - MARGIN.right) / Math.max(lastStep, 1);
  const xOf = (step: number): number => MARGIN.left + step * stepWidth;
  const yOf = (value: number): number =>
    MARGIN.top + ((high - value) / (high - low)) * (height - MARGIN.top - MARGIN.bottom);
  const trace = (run: Point[]): string =>
    run.map(({ step, value }) => `${xOf(step)},${yOf(value)}`).join(' ');
  const isLabelled = (step: number): boolean => (lastStep - step) % Math.ceil(LABEL_WIDTH / stepWidth) === 0;

  return (
    <View
      accessible
      role="img"
      aria-label={points.map(({ label, value }) => `${label}: ${format.number(value)}`).join(', ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {ticks.map((tick) => (
            <Fragment key={tick}>
              <Line
                x1={MARGIN.left}
                x2={width - MARGIN.right}
                y1={yOf(tick)}
                y2={yOf(tick)}
                stroke={color.line}
                strokeDasharray="3 4"
              />
              <Text {...LETTERING} x={0} y={yOf(tick) + 4}>
                {format.number(tick)}
              </Text>
            </Fragment>
          ))}
          {unbrokenRuns(points).map((run) => (
            <Fragment key={run[0]?.step}>
              <Polygon
                points={trace([...run, ...run.map((point) => ({ ...point, value: low })).reverse()])}
                fill={color.accentFaint}
              />
              <Polyline
                points={trace(run)}
                fill="none"
                stroke={ink.accent}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </Fragment>
          ))}
          {points.map(({ step, label, value }) => (
            <Fragment key={step}>
              <Circle cx={xOf(step)} cy={yOf(value)} r={3.5} fill={ink.accent} />
              {isLabelled(step) && (
                <Text {...LETTERING} x={xOf(step)} y={height - 4} textAnchor="middle">
                  {label}
                </Text>
              )}
            </Fragment>
          ))}
        </Svg>
      )}
    </View>
  );
}
