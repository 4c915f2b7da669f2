import {
  layOutGrid,
  layOutQuickView
} from '../../../src/features/dashboard/grid-layout';

const GRID_WIDTH = 358;

function createGauges(count, style = 'BAR_H') {
  return Array.from({ length: count }, (_, slotIndex) => ({
    style,
    slotIndex
  }));
}

function getFrames(slotIndexes, gridWidth = GRID_WIDTH) {
  const gauges = slotIndexes.map(slotIndex => ({ style: 'BAR_H', slotIndex }));

  return layOutGrid(gauges, gridWidth, 1)[0].gauges.map(gauge => gauge.frame);
}

describe('layOutGrid', () => {
  it('runs slots along rows of two, from the top left', () => {
    const frames = getFrames([0, 1, 2]);

    expect(frames.map(({ x, y }) => [x, y])).toEqual([
      [0, 0],
      [183, 0],
      [0, frames[0].height + 8]
    ]);
  });

  it('keeps the column of a slot whose neighbour is empty', () => {
    expect(getFrames([1])).toMatchObject([{ x: 183, y: 0 }]);
  });

  it('gives no space to the empty rows before a huge position', () => {
    expect(getFrames([0, 999_998])).toEqual(getFrames([0, 2]));
  });

  it('adds columns on a wide screen', () => {
    expect(getFrames([0, 1, 2, 3], 800).map(frame => frame.y)).toEqual([
      0, 0, 0, 0
    ]);
  });

  it('gives a row the height of its tallest style', () => {
    const mixedRow = [
      { style: 'NUMBER', slotIndex: 0 },
      { style: 'ROUND', slotIndex: 1 }
    ];
    const [number, round] = layOutGrid(mixedRow, GRID_WIDTH, 1)[0].gauges;

    expect(number.frame.height).toBe(round.frame.height);
    expect(number.frame.height).toBeGreaterThan(getFrames([0])[0].height);
  });

  it('keeps each canvas within 4,096 pixels at 3.5 pixels a point, with large text', () => {
    const sections = layOutGrid(createGauges(500, 'ROUND'), 398, 1.35);

    expect(sections.flatMap(section => section.gauges)).toHaveLength(500);
    expect(
      Math.max(...sections.map(({ height }) => height)) * 3.5
    ).toBeLessThan(4096);
  });
});

describe('layOutQuickView', () => {
  it('fills the screen with the first 8 gauges in 2 rows of 4', () => {
    const gauges = layOutQuickView(createGauges(10), {
      width: 424,
      height: 208
    });

    expect(gauges.map(({ slotIndex }) => slotIndex)).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7
    ]);
    expect(gauges[3].frame).toEqual({ x: 324, y: 0, width: 100, height: 100 });
    expect(gauges[4].frame).toEqual({ x: 0, y: 108, width: 100, height: 100 });
  });
});
