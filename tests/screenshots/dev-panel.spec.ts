import { expect, test } from '../support/preview';

test('simulator panel', async ({ page, preview }) => {
  await page.goto('/?data=demo');
  await expect(page.getByText(/^Live/)).toBeVisible();
  await preview.captureScreen('dev-panel-closed');

  await preview.pressButton('Open simulator controls');
  await preview.captureScreen('dev-panel-open');

  await page.getByRole('switch', { name: 'Adapter unplugged' }).click();
  await preview.captureScreen('dev-panel-faults');

  await preview.pressButton('Close');
  await expect(page.getByText('Adapter lost')).toBeVisible();
});
