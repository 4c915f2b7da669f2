import {
  act,
  fireEvent,
  render,
  screen,
  within
} from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId
} from 'react-native-gesture-handler/jest-utils';
import { createChartController } from '../../../src/features/graph/chart-controller';
import { computeChartLayout } from '../../../src/features/graph/chart-layout';
import { Chart } from '../../../src/features/graph/components/chart';
import { ThemeProvider } from '../../../src/theme/theme-provider';
import { expectVisibleRange } from '../../support/chart-queries';
import { createTestModel } from './chart-fixtures';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

const SIZE = { width: 340, preferredHeight: 400, fontScale: 1.3 };
/** 0.00 to 1.00 bar over 10 s. */
const RAMP_VALUES = Array.from({ length: 101 }, (_, index) => index / 100);

let layout;

async function renderChart(yValues = RAMP_VALUES, laneTitle = null) {
  const model = createTestModel(yValues);
  model.lanes[0].title = laneTitle;
  layout = computeChartLayout(model.lanes, SIZE);

  render(
    <ThemeProvider colorScheme="dark">
      <Chart
        model={model}
        controller={createChartController(model.xAxis)}
        preferredHeight={SIZE.preferredHeight}
      />
    </ThemeProvider>
  );
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: SIZE }
  });
  // The detector takes over new gesture callbacks asynchronously.
  await act(() => new Promise(resolve => setImmediate(resolve)));
}

const getPosition = fraction => layout.plotLeft + fraction * layout.plotWidth;

/** Activates a gesture and then sends each of `updates`. */
function fireGesture(testId, activation, ...updates) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...activation, state: State.BEGAN },
      ...[activation, ...updates].map(event => ({
        ...event,
        state: State.ACTIVE
      })),
      { state: State.END }
    ])
  );
}

function adjustValue(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName }
  });
}

beforeEach(() => jest.clearAllMocks());

test('a drag moves the cursor and its readout', async () => {
  await renderChart();
  fireGesture('chart-scrub', { x: getPosition(0.5) }, { x: getPosition(0.8) });

  expect(screen.getByLabelText('Cursor')).toHaveAccessibilityValue({
    text: '8.00 s'
  });
  expect(screen.getByRole('img', { name: 'Boost 0.80 bar' })).toBeOnTheScreen();
});

test('a drag plays a haptic only when the cursor has moved', async () => {
  await renderChart();
  fireGesture(
    'chart-scrub',
    { x: getPosition(0.5) },
    { x: getPosition(0.8) },
    { x: getPosition(0.801) }
  );

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('a tap moves the cursor', async () => {
  await renderChart();
  fireGesture('chart-tap', { x: getPosition(0.2) });

  expect(screen.getByRole('img', { name: 'Boost 0.20 bar' })).toBeOnTheScreen();
});

test('a pinch zooms around its focal point', async () => {
  await renderChart();
  const focalX = getPosition(0.2);
  fireGesture(
    'chart-pinch',
    { scale: 1, focalX },
    { scale: 1.5, focalX },
    { scale: 2, focalX }
  );

  expectVisibleRange('1.00 s to 6.00 s');
});

test('a two-finger drag moves the lines with the fingers', async () => {
  await renderChart();
  fireEvent.press(screen.getByLabelText('Zoom in'));
  fireGesture(
    'chart-pan',
    { translationX: 0 },
    { translationX: layout.plotWidth / 5 }
  );

  expectVisibleRange('1.50 s to 6.50 s');
});

test('a double tap shows everything again', async () => {
  await renderChart();
  fireEvent.press(screen.getByLabelText('Zoom in'));
  fireGesture('chart-double-tap', {});

  expectVisibleRange('0.00 s to 10.00 s');
});

test('a screen reader steps the cursor', async () => {
  await renderChart();
  adjustValue('Cursor', 'increment');

  expect(screen.getByRole('img', { name: 'Boost 0.52 bar' })).toBeOnTheScreen();
});

test('a screen reader pans the viewport', async () => {
  await renderChart();
  fireEvent.press(screen.getByLabelText('Zoom in'));
  adjustValue('Visible range', 'decrement');

  expectVisibleRange('0.00 s to 5.00 s');
});

test('an unread value reads as a dash, not as a neighbour', async () => {
  await renderChart([1, NaN, 3]);

  expect(screen.getByRole('img', { name: 'Boost not read' })).toHaveTextContent(
    'Boost—'
  );
});

test('a lane without any value says so', async () => {
  await renderChart([NaN, NaN]);

  expect(screen.getByText('No readings here')).toBeOnTheScreen();
});

test.each([null, 'Pressure'])(
  'a readout keeps its label and value in one row under the lane title %p',
  async laneTitle => {
    await renderChart(RAMP_VALUES, laneTitle);
    const seriesView = screen
      .getByRole('img')
      .findAll(
        node =>
          node.type === 'View' && within(node).queryByText('Boost') !== null
      )
      .at(-1);

    expect(seriesView).toHaveStyle({ flexDirection: 'row' });
  }
);
