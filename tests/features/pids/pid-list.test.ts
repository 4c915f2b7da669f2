import BetterSqlite3 from 'better-sqlite3';
import { createNodeSqlConnection } from '../../../dev/node/sqlite-connection';
import { openDatabase } from '../../../src/db/database';
import { loadPidList } from '../../../src/features/pids/pid-list';
import {
  createPidDefinition,
  createPidDefinitions
} from '../../support/pid-factory';

const MANIFOLD = createPidDefinition({ name: 'Manifold', variable: 'm' });
const PEDAL = createPidDefinition({ name: 'Pedal', variable: 'p' });
const BOOST = createPidDefinition({
  name: 'Boost',
  variable: 'b',
  mode: 'calculated',
  expression: 'm - 100'
});

async function createList(definitions) {
  const sqlite = new BetterSqlite3(':memory:');
  const database = await openDatabase(createNodeSqlConnection(sqlite));
  const list = await loadPidList(database);
  await list.addPids(definitions);

  const getPids = () => list.store.getState().pids;

  return {
    list,
    sqlite,
    getPids,
    ids: getPids().map(pid => pid.id),
    reloadPids: async () => (await loadPidList(database)).store.getState().pids
  };
}

describe('storage', () => {
  it('keeps every field', async () => {
    const definition = createPidDefinition({
      name: `'); DROP TABLE pids; --`,
      scale: 1 / 3,
      warnMin: -4,
      decimalPlaces: 0,
      isPriority: true
    });
    const { reloadPids } = await createList([definition, MANIFOLD, BOOST]);

    expect(await reloadPids()).toMatchObject([definition, MANIFOLD, BOOST]);
  });

  it('keeps a new order', async () => {
    const { list, ids, reloadPids } = await createList([
      MANIFOLD,
      PEDAL,
      BOOST
    ]);

    await list.movePid(ids[0], 2);

    expect(await reloadPids()).toMatchObject([PEDAL, BOOST, MANIFOLD]);
  });

  it('changes nothing when a write fails', async () => {
    const { list, ids, sqlite, getPids, reloadPids } = await createList([
      PEDAL
    ]);
    sqlite.exec(
      "CREATE TRIGGER fail BEFORE INSERT ON pids BEGIN SELECT RAISE(ABORT, 'disk full'); END"
    );

    await expect(list.updatePid(ids[0], MANIFOLD)).rejects.toThrow();
    expect([getPids(), await reloadPids()]).toMatchObject([[PEDAL], [PEDAL]]);
  });

  it('applies concurrent changes in order', async () => {
    const { list, ids, reloadPids } = await createList([MANIFOLD, PEDAL]);

    await Promise.all(ids.map(id => list.setEnabled([id], false)));

    expect((await reloadPids()).map(pid => pid.enabled)).toEqual([
      false,
      false
    ]);
  });

  it('does not publish a change that changes nothing', async () => {
    const { list, ids, getPids } = await createList([PEDAL]);
    const pids = getPids();

    await list.setEnabled(ids, true);
    await list.updatePid(ids[0], PEDAL);

    expect(getPids()).toBe(pids);
  });

  it('deletes everything', async () => {
    const { list, reloadPids } = await createList(createPidDefinitions(500));

    await list.deleteAll();

    expect(await reloadPids()).toEqual([]);
  });
});

describe('dependents', () => {
  it('renames a variable in expressions', async () => {
    const { list, ids, getPids } = await createList([MANIFOLD, BOOST]);

    await list.updatePid(ids[0], { ...MANIFOLD, variable: 'map' });

    expect(getPids()[1].expression).toBe('map - 100');
  });

  it('leaves the raw value alone when the variable x is renamed', async () => {
    const { list, ids, getPids } = await createList([
      { ...MANIFOLD, variable: 'x' },
      { ...PEDAL, expression: 'x * x' }
    ]);

    await list.updatePid(ids[0], MANIFOLD);

    expect(getPids()[1].expression).toBe('x * x');
  });

  it('refuses a rename that would turn an input into the raw value', async () => {
    const { list, ids } = await createList([
      MANIFOLD,
      { ...PEDAL, expression: 'x - m' }
    ]);

    await expect(
      list.updatePid(ids[0], { ...MANIFOLD, variable: 'x' })
    ).rejects.toThrow('is the raw value');
  });

  it('deletes the PIDs that are calculated from a deleted one', async () => {
    const { list, ids, reloadPids } = await createList([
      MANIFOLD,
      BOOST,
      { ...BOOST, variable: 'c', expression: 'b * 2' },
      PEDAL
    ]);

    await list.deletePids([ids[0]]);

    expect(await reloadPids()).toMatchObject([{ ...PEDAL, sortIndex: 0 }]);
  });
});

describe('rules', () => {
  it.each([
    ['already used by Manifold', [MANIFOLD, { ...PEDAL, variable: 'm' }]],
    ['no PID has that variable', [BOOST]],
    ['calculated from itself', [BOOST, { ...MANIFOLD, expression: 'x + b' }]],
    ['at most 500 PIDs', createPidDefinitions(501)],
    ['At most 100 mode 3E', createPidDefinitions(101, { mode: '3E' })],
    ['At most 8 enabled engine', createPidDefinitions(9, { isPriority: true })],
    [
      'At most 6 enabled transmission',
      createPidDefinitions(7, { isPriority: true, controller: 'transmission' })
    ]
  ])('refuses a whole batch: %s', async (message, definitions) => {
    const { list, reloadPids } = await createList([]);

    await expect(list.addPids(definitions)).rejects.toThrow(message);
    expect(await reloadPids()).toEqual([]);
  });

  it('refuses to enable a 101st mode 3E PID', async () => {
    const { list, ids } = await createList(
      createPidDefinitions(101, { mode: '3E', enabled: false })
    );

    await list.setEnabled(ids.slice(1), true);

    await expect(list.setEnabled(ids, true)).rejects.toThrow('At most 100');
  });

  it('gives priority only to 2-byte mode 22 identifiers', async () => {
    const { list, ids, getPids } = await createList([
      MANIFOLD,
      BOOST,
      { ...PEDAL, identifierHex: 'F40C00' }
    ]);

    await list.setPriority(ids, true);

    expect(getPids().map(pid => pid.isPriority)).toEqual([true, false, false]);
  });
});
