import { createSignal } from '../createSignal';

it('resolves to true for an emission before the wait', async () => {
  const signal = createSignal();

  signal.emit();

  expect(await signal.wait(1000)).toBe(true);
});

it('resolves to false at the timeout', async () => {
  expect(await createSignal().wait(0)).toBe(false);
});
