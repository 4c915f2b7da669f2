import { loadPreferences } from '../../../src/features/preferences/preferences.store';

function createStorage(storedPreferences = {}) {
  return {
    getItem: async () => JSON.stringify(storedPreferences),
    setItem: jest.fn(async () => {}),
    removeItem: async () => {}
  };
}

it('starts with the logging defaults', async () => {
  const { store } = await loadPreferences(createStorage());

  expect(store.getState()).toMatchObject({
    equation: '',
    stopMode: 'onTriggerFalse',
    stopDelayMs: 0,
    intervalMs: 40,
    preRollRows: 25,
    stMinByte: 0xf4
  });
});

it('replaces an invalid stored field and keeps the others', async () => {
  const { store } = await loadPreferences(
    createStorage({ stMinByte: 0x90, intervalMs: 100 })
  );

  expect(store.getState()).toMatchObject({ stMinByte: 0xf4, intervalMs: 100 });
});

it('keeps both of two concurrent updates', async () => {
  const { store, update } = await loadPreferences(createStorage());

  await Promise.all([update({ units: 'imperial' }), update({ theme: 'dark' })]);

  expect(store.getState()).toMatchObject({ units: 'imperial', theme: 'dark' });
});

it('changes nothing when the write fails', async () => {
  const storage = createStorage();
  const { store, update } = await loadPreferences(storage);
  storage.setItem.mockRejectedValue(new Error('Disk full.'));

  await expect(update({ units: 'imperial' })).rejects.toThrow('Disk full.');
  expect(store.getState().units).toBe('metric');
});
