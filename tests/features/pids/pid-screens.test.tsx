import { act, fireEvent, screen } from '@testing-library/react-native';
import { readCsvFixture } from '../../support/csv-fixtures';
import { createPidDefinition } from '../../support/pid-factory';
import {
  chooseMenuItem,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  typeText
} from '../../support/render-app';

const PIDS = [
  createPidDefinition({ name: 'Manifold', variable: 'm', tabField: 'A|DIAL' }),
  createPidDefinition({ name: 'Pedal', variable: 'p', identifierHex: '1070' }),
  createPidDefinition({
    name: 'Boost',
    variable: 'b',
    mode: 'calculated',
    expression: 'm - 100'
  })
];

async function openList({ pids = PIDS, equation = '' } = {}) {
  const app = await renderApp({ pids, preferences: { equation } });
  await openTab('PIDs');

  const getPids = () => app.runtime.pidList.store.getState().pids;

  return { ...app, getPids, getColumn: key => getPids().map(pid => pid[key]) };
}

const getRowPattern = name => new RegExp(`^${name}, variable`);
const openEditor = name => pressButton(getRowPattern(name));

async function selectRows(...names) {
  await chooseMenuItem('PID list actions', 'Select PIDs');

  for (const name of names) {
    await pressByRole('checkbox', getRowPattern(name));
  }
}

/** The selection's own button has the same text as the dialog's. */
function confirmDeletion() {
  return act(async () => fireEvent.press(screen.getByLabelText('Delete')));
}

describe('list', () => {
  it('marks an unknown style', async () => {
    await openList();

    expect(screen.getAllByLabelText('Unknown gauge style')).toHaveLength(1);
  });

  it('selects only the rows that match the search', async () => {
    const { getColumn } = await openList();

    await typeText('Search 3 PIDs', '1070');
    await selectRows();
    await pressButton('Select all');
    await pressButton('Disable selected');

    expect(getColumn('enabled')).toEqual([true, false, true]);
  });

  it('keeps a PID enabled when the warning is cancelled', async () => {
    const { getColumn } = await openList({ equation: 'p>70' });

    await pressByRole('switch', 'Pedal enabled');
    await screen.findByText(/The logging trigger uses Pedal/);
    await pressButton('Cancel');

    expect(getColumn('enabled')).toEqual([true, true, true]);
  });

  it('marks a PID whose input is disabled', async () => {
    await openList();

    await pressByRole('switch', 'Manifold enabled');
    await pressButton('Disable');

    expect(screen.getByText('Needs a PID that is disabled')).toBeVisible();
  });

  it('deletes a PID with the dependents that it names', async () => {
    const { getColumn } = await openList();

    await selectRows('Manifold');
    await pressButton('Delete selected');
    await screen.findByText(/Boost is calculated from it/);
    await confirmDeletion();

    expect(getColumn('name')).toEqual(['Pedal']);
  });

  it('gives priority after explaining the trade-off', async () => {
    const { getColumn } = await openList();

    await selectRows('Pedal', 'Boost');
    await chooseMenuItem('Selection actions', 'Give priority');
    await screen.findByText(/about half as often/);
    await pressButton('Give priority');

    expect(getColumn('isPriority')).toEqual([false, true, false]);
  });

  it('reorders through accessibility actions', async () => {
    const { getColumn } = await openList();

    await act(async () =>
      fireEvent(screen.getByLabelText('Reorder Boost'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveUp' }
      })
    );

    expect(getColumn('variable')).toEqual(['m', 'b', 'p']);
  });
});

describe('import', () => {
  async function pickFixture(name) {
    const app = await openList({ pids: [] });
    app.phone.files.pickerFile = { name, content: readCsvFixture(name) };
    await pressButton('Import CSV');

    return app;
  }

  it('previews skipped rows before it writes', async () => {
    const { getPids } = await pickFixture('pids-community.csv');

    expect(await screen.findByText('Line 6 · Power')).toBeOnTheScreen();
    expect(getPids()).toEqual([]);
  });

  it('adds the rows for the chosen controller', async () => {
    const { getColumn } = await pickFixture('pids-community.csv');

    await pressByRole('radio', 'Transmission');
    await pressButton('Add 4 PIDs');

    expect(getColumn('controller')).toEqual(Array(4).fill('transmission'));
  });

  it('says why a file is refused', async () => {
    await pickFixture('log-repeated-time.csv');

    expect(await screen.findByText(/This file is a log/)).toBeOnTheScreen();
  });

  it('appends the chosen transmission defaults', async () => {
    const { getColumn } = await openList();

    await chooseMenuItem('PID list actions', 'Load transmission defaults');
    await pressByRole('switch', 'DSG clutches');
    await pressButton('Add 10 PIDs');

    expect(getColumn('controller')).toEqual([
      ...Array(3).fill('engine'),
      ...Array(10).fill('transmission')
    ]);
  });
});

describe('editor', () => {
  it('takes a decimal comma and a sign from the sign button', async () => {
    const { getPids } = await openList();

    await openEditor('Pedal');
    await typeText('Offset', '0,5');
    await pressButton('Change sign of Offset');
    await pressButton('Save');

    expect(getPids()[1].offset).toBe(-0.5);
  });

  it('names the owner of a variable in use', async () => {
    await openList();

    await openEditor('Manifold');
    await typeText('Variable', 'p');
    await pressButton('Save');

    expect(
      screen.getByText('Variable “p” is already used by Pedal.')
    ).toBeVisible();
  });

  it('renames a variable in expressions and in the trigger', async () => {
    const { runtime, getPids } = await openList({ equation: 'm>1e2|p>70' });

    await openEditor('Manifold');
    await typeText('Variable', 'map');
    await pressButton('Save');
    await pressButton('Save changes');

    expect(getPids()[2].expression).toBe('map - 100');
    expect(runtime.preferences.store.getState().equation).toBe('map>1e2|p>70');
  });

  it('refuses mode 3E on the transmission until the mode changes', async () => {
    await openList();

    await openEditor('Pedal');
    await pressByRole('radio', 'Transmission');
    await pressByRole('radio', '3E');
    expect(screen.getByText(/not available on the transmission/)).toBeVisible();

    await pressByRole('radio', '22');
    expect(screen.queryByText(/not available on the transmission/)).toBeNull();
  });

  it('expands Advanced to show an error in it', async () => {
    await openList();

    await openEditor('Pedal');
    await pressButton('Advanced');
    await typeText('Decimals', '9');
    await pressButton('Advanced');
    await pressButton('Save');

    expect(screen.getByText(/^Decimals must be/)).toBeVisible();
  });

  it('keeps typed text when leaving is declined', async () => {
    await openList();

    await openEditor('Pedal');
    await typeText('Name', 'Throttle');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Throttle');
  });

  it('saves a duplicate under a new variable', async () => {
    const { getPids } = await openList();

    await openEditor('Pedal');
    await pressButton('Duplicate PID');
    await pressButton('Save');

    expect(getPids().slice(1)).toMatchObject([
      PIDS[1],
      PIDS[2],
      { ...PIDS[1], name: 'Pedal copy', variable: 'ped' }
    ]);
  });

  it('returns to the list after a deletion', async () => {
    await openList();

    await openEditor('Pedal');
    await typeText('Name', 'Throttle');
    await pressButton('Delete PID');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Search 2 PIDs')).toBeVisible();
  });
});
