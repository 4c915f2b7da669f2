import type { GaugeStyle } from '../../lib/gauge-style';
import { getGaugeHeight } from '../gauges/gauge-geometry';
import type { Rect, Size } from '../gauges/gauge.types';

const GRID_GAP = 8;
const MIN_COLUMN_COUNT = 2;
const PREFERRED_CARD_WIDTH = 200;
/** Keeps a section's canvas under the 4,096-pixel texture limit of older GPUs. */
const SECTION_ROW_COUNT = 4;
const QUICK_VIEW_COLUMN_COUNT = 4;
const QUICK_VIEW_ROW_COUNT = 2;
const QUICK_VIEW_GAUGE_COUNT = QUICK_VIEW_COLUMN_COUNT * QUICK_VIEW_ROW_COUNT;

interface SlottedGauge {
  style: GaugeStyle;
  slotIndex: number;
}

/** Consecutive rows that share a canvas. Frames are relative to the section. */
export interface GridSection<T> {
  top: number;
  /** Includes the gap below the last row. */
  height: number;
  gauges: (T & { frame: Rect })[];
}

/** Lays out `gauges`, given in slot order. A row without a gauge takes no space. */
export function layOutGrid<T extends SlottedGauge>(
  gauges: readonly T[],
  gridWidth: number,
  textScale: number
): GridSection<T>[] {
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / PREFERRED_CARD_WIDTH)
  );
  const width = getCellLength(gridWidth, columnCount);
  const sections: GridSection<T>[] = [];
  let rowTop = 0;

  groupIntoRows(gauges, columnCount).forEach((row, rowIndex) => {
    if (rowIndex % SECTION_ROW_COUNT === 0) {
      sections.push({ top: rowTop, height: 0, gauges: [] });
    }

    const section = sections[sections.length - 1];
    const height = Math.max(
      ...row.map(({ style }) => getGaugeHeight(style, width, textScale))
    );

    for (const gauge of row) {
      const x = (gauge.slotIndex % columnCount) * (width + GRID_GAP);

      section.gauges.push({
        ...gauge,
        frame: { x, y: section.height, width, height }
      });
    }

    section.height += height + GRID_GAP;
    rowTop += height + GRID_GAP;
  });

  return sections;
}

/** Fills `size` with the first 8 `gauges` in 2 rows of 4, skipping empty slots. */
export function layOutQuickView<T>(
  gauges: readonly T[],
  size: Size
): (T & { frame: Rect })[] {
  const width = getCellLength(size.width, QUICK_VIEW_COLUMN_COUNT);
  const height = getCellLength(size.height, QUICK_VIEW_ROW_COUNT);

  return gauges.slice(0, QUICK_VIEW_GAUGE_COUNT).map((gauge, index) => ({
    ...gauge,
    frame: {
      x: (index % QUICK_VIEW_COLUMN_COUNT) * (width + GRID_GAP),
      y: Math.floor(index / QUICK_VIEW_COLUMN_COUNT) * (height + GRID_GAP),
      width,
      height
    }
  }));
}

function getCellLength(totalLength: number, cellCount: number): number {
  return (totalLength - GRID_GAP * (cellCount - 1)) / cellCount;
}

function groupIntoRows<T extends SlottedGauge>(
  gauges: readonly T[],
  columnCount: number
): T[][] {
  const rowsByIndex = new Map<number, T[]>();

  for (const gauge of gauges) {
    const rowIndex = Math.floor(gauge.slotIndex / columnCount);

    rowsByIndex.set(rowIndex, [...(rowsByIndex.get(rowIndex) ?? []), gauge]);
  }

  return [...rowsByIndex.values()];
}
