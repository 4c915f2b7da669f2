import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../support/render-app';

/** Opens Log Detail from the Logs tab and waits for the chart and the findings. */
export async function openLogDetail(logName) {
  await openTab('Logs');
  await pressButton(new RegExp(`^${logName},`));
  await screen.findByLabelText('Cursor');
  await screen.findByText('Findings');
}

/** Returns each lane's readout at the cursor. */
export function getLaneLabels() {
  return screen.getAllByRole('img').map(lane => lane.props['aria-label']);
}
