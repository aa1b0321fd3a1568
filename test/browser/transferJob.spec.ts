import { countActions } from './countActions';
import { expect, test } from './previewApp';
import { MAX_TRANSFER_ACTION_COUNT, planTransfers } from './transferJob';

test('a plan of seven transfers reaches the share sheet within the action target', async ({
  app,
  page,
}) => {
  await app.open();

  const actionCount = await countActions(page, async () => {
    await planTransfers(app);
    await app.exportImage('Share');
  });

  expect(actionCount).toBeLessThanOrEqual(MAX_TRANSFER_ACTION_COUNT);
});
