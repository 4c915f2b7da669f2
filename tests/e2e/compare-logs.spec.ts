import { createPullLog, formatLogCsv } from '../features/review/log-fixture';
import { createCsvFile } from '../support/csv-files';
import { expect, test } from '../support/preview';

function createLogFile(name, pull) {
  return createCsvFile(
    `${name}.csv`,
    formatLogCsv(createPullLog([pull]), `${name}.bin`)
  );
}

async function importLog(page, preview, file) {
  await preview.openTab('Logs');
  await preview.pickFile(() => preview.pressButton('Import a log'), file);
  await preview.pressButton('Open log');
  await page.getByRole('button', { name: 'Pull 1 · 3rd gear' }).waitFor();
}

const getSlider = (page, name) => page.getByRole('slider', { name });
const getLane = (page, name) =>
  page.getByRole('img', { name: new RegExp(`^${name} `) });

async function getLaneCentre(lane) {
  const { x, y, width, height } = await lane.boundingBox();

  return { x: x + width / 2, y: y + height / 2, right: x + width };
}

/** Drags from the middle of a lane to beyond its right edge. */
async function dragToEnd(page, lane) {
  const { x, y, right } = await getLaneCentre(lane);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(right - 1, y, { steps: 8 });
  await page.mouse.move(right + 20, y, { steps: 4 });
  await page.mouse.up();
}

/** Spreads two fingers from 60 to 220 points apart. */
async function pinchOpen(page, lane) {
  const { x, y } = await getLaneCentre(lane);
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y }))
    });

  await dispatchTouch('touchStart', [-30, 30]);

  for (let offset = 35; offset <= 110; offset += 5) {
    await dispatchTouch('touchMove', [-offset, offset]);
  }

  await dispatchTouch('touchEnd', []);
}

async function getVisibleSeconds(page) {
  const text = await getSlider(page, 'Visible range').getAttribute(
    'aria-valuetext'
  );
  const [start, end] = text.split(' to ').map(parseFloat);

  return end - start;
}

test('imports two logs, zooms, reads the cursor and compares their pulls', async ({
  page,
  preview
}) => {
  await preview.open('empty');
  await importLog(
    page,
    preview,
    createLogFile('revision-6', { boostBar: 1.5 })
  );
  await preview.pressButton('Back');
  await importLog(
    page,
    preview,
    createLogFile('revision-7', { boostBar: 1.7, knockRpm: 5720 })
  );

  const engineSpeedLane = getLane(page, 'Engine Speed');

  await test.step('a pinch zooms in and a double tap resets', async () => {
    await pinchOpen(page, engineSpeedLane);
    await expect.poll(() => getVisibleSeconds(page)).toBeLessThan(6);

    await engineSpeedLane.dblclick({ delay: 30 });
    await expect.poll(() => getVisibleSeconds(page)).toBe(12);
  });

  await test.step('a pull chip zooms and a drag moves the cursor', async () => {
    await preview.pressButton('Pull 1 · 3rd gear');
    await expect(getSlider(page, 'Visible range')).toHaveAttribute(
      'aria-valuetext',
      '1.60 s to 10.40 s'
    );

    await dragToEnd(page, engineSpeedLane);
    await expect(getSlider(page, 'Cursor')).toHaveText('at 10.40 s');
    await expect(engineSpeedLane).toHaveAccessibleName(
      'Engine Speed 2,500 rpm'
    );
  });

  await test.step('a finding moves the cursor to the knock', async () => {
    await page.getByRole('button', { name: /^Knock on cylinder 2/ }).click();

    await expect(engineSpeedLane).toHaveAccessibleName(
      'Engine Speed 5,720 rpm'
    );
    await expect(getLane(page, 'Knock Cyl 1')).toHaveAccessibleName(
      /Knock Cyl 2 -3\.40*°$/
    );
  });

  await test.step('Compare overlays the pull on that of the earlier log', async () => {
    await preview.pressButton('Compare');

    await expect(
      page.getByRole('button', { name: /^Before: .*revision-6\.bin$/ })
    ).toBeVisible();
    await expect(
      page.getByLabel('Peak boost: 1.50 before, 1.70 after, +0.20 bar')
    ).toBeVisible();

    await dragToEnd(page, getLane(page, 'Boost before'));
    await expect(getSlider(page, 'Cursor')).toHaveText('at 6,500 rpm');
    await expect(getLane(page, 'Ignition before')).toHaveAccessibleName(
      'Ignition before 7.0°, Ignition after 6.2°'
    );
  });
});
