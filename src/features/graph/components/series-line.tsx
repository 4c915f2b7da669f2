import {
  DashPathEffect,
  Group,
  Path,
  Skia,
  type SkPath
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Polyline } from '../decimate-trace';

const LINE_WIDTH = 1.75;
const DASHED_LINE_WIDTH = 1.25;
const DASH_INTERVALS = [4, 3];
const DOT_RADIUS = 2;

interface SeriesLineProps {
  polylines: readonly Polyline[];
  color: string;
  isDashed: boolean;
}

function createLinePath(polylines: readonly Polyline[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  polylines.forEach(polyline => builder.addPoly(polyline, false));

  return builder.detach();
}

function createDotPath(polylines: readonly Polyline[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  polylines.forEach(([{ x, y }]) => builder.addCircle(x, y, DOT_RADIUS));

  return builder.detach();
}

export function SeriesLine({
  polylines,
  color,
  isDashed
}: SeriesLineProps): ReactElement {
  const lines = polylines.filter(polyline => polyline.length > 1);
  const dots = polylines.filter(polyline => polyline.length === 1);

  return (
    <Group color={color}>
      <Path
        path={createLinePath(lines)}
        style="stroke"
        strokeWidth={isDashed ? DASHED_LINE_WIDTH : LINE_WIDTH}
        strokeJoin="round"
        strokeCap={isDashed ? 'butt' : 'round'}
      >
        {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
      </Path>
      {dots.length > 0 && <Path path={createDotPath(dots)} />}
    </Group>
  );
}
