import { exportPids } from '../../../../src/features/pids/csv/export-pids';
import { createPidDefinition } from '../../../support/pid-factory';

function createUnwritableFile() {
  return {
    appendText: jest.fn().mockRejectedValue(new Error('No space left')),
    discard: jest.fn().mockResolvedValue(undefined)
  };
}

function exportToFile(file) {
  return exportPids([createPidDefinition()], {
    createCsvFile: async () => file
  });
}

it('discards the file when the write fails', async () => {
  const file = createUnwritableFile();

  await expect(exportToFile(file)).rejects.toThrow('No space left');
  expect(file.discard).toHaveBeenCalledTimes(1);
});

it('reports the write error when discarding fails too', async () => {
  const file = createUnwritableFile();
  file.discard.mockRejectedValue(new Error('Permission denied'));

  await expect(exportToFile(file)).rejects.toThrow('No space left');
});
