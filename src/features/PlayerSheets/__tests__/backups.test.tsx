import { screen, within } from '@testing-library/react-native';

import { buildMember, buildPlayer, buildSquad } from '../../../../test/builders';
import { launchEditor, pressSlot, runAccessibilityAction } from '../../../../test/editorActions';
import { pressControl } from '../../../../test/renderApp';
import { getBackupSlotIndexes } from '../../../engine/squad/selectors';

const starter = buildPlayer({ id: 'starter' });
const substitute = buildPlayer({ id: 'substitute' });

it('links a substitute to several slots in one visit to the sheet', async () => {
  const { loadSquad } = await launchEditor(buildSquad({ bench: [substitute] }));
  await runAccessibilityAction('bench-substitute', 'backup');

  await pressControl('Left-back, Empty', 'checkbox');
  await pressControl('Right-back, Empty', 'checkbox');

  expect(getBackupSlotIndexes(await loadSquad(), 'substitute')).toEqual([1, 4]);
});

it("moves a backup up from the starter's sheet", async () => {
  const bench = [substitute, buildPlayer({ id: 'third' })];
  const { loadSquad } = await launchEditor(
    buildSquad({
      starters: [starter],
      bench,
      backupIdsBySlotIndex: { 0: ['substitute', 'third'] },
    }),
  );
  await pressSlot('GK');

  await pressControl('Move third up');

  expect((await loadSquad()).slots[0].backupPlayerIds).toEqual(['third', 'substitute']);
});

it("shows an injured backup's status on the pitch", async () => {
  const bench = [buildMember({ player: substitute, status: 'injured' })];

  await launchEditor(
    buildSquad({ starters: [starter], bench, backupIdsBySlotIndex: { 0: ['substitute'] } }),
  );

  expect(
    within(screen.getByTestId('slot-GK')).getByTestId('status-icon-injured', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('slot-GK')).toHaveAccessibleName(/Backups: substitute \(Injured\)/);
});
