import { yieldToEventLoop } from '../../yieldToEventLoop';
import { createWriteQueue } from '../writeQueue';

it('starts a task only after the previous one has finished', async () => {
  const queue = createWriteQueue();
  const events: string[] = [];

  await Promise.all([
    queue.enqueue(() => yieldToEventLoop().then(() => events.push('first finished'))),
    queue.enqueue(() => Promise.resolve(events.push('second started'))),
  ]);

  expect(events).toEqual(['first finished', 'second started']);
});

it('rejects only the task that failed', async () => {
  const queue = createWriteQueue();

  const failedTask = queue.enqueue(() => Promise.reject(new Error('disk full')));
  const nextTask = queue.enqueue(() => Promise.resolve('saved'));

  await expect(failedTask).rejects.toThrow('disk full');
  await expect(nextTask).resolves.toBe('saved');
});
