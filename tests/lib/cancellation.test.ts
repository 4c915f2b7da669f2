import { AbortError, waitForEvent } from '../../src/lib/cancellation';

test('an event that is emitted during subscribe still unsubscribes', async () => {
  const unsubscribe = jest.fn();

  const event = await waitForEvent(new AbortController().signal, emit => {
    emit('on');

    return unsubscribe;
  });

  expect(event).toBe('on');
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('an abort rejects the wait and unsubscribes', async () => {
  const abortController = new AbortController();
  const unsubscribe = jest.fn();
  const event = waitForEvent(abortController.signal, () => unsubscribe);

  abortController.abort();

  await expect(event).rejects.toThrow(AbortError);
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('an aborted signal never subscribes', async () => {
  const subscribe = jest.fn();

  await expect(waitForEvent(AbortSignal.abort(), subscribe)).rejects.toThrow(
    AbortError
  );
  expect(subscribe).not.toHaveBeenCalled();
});
