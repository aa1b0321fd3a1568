import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildPlayers, buildSquad } from '../../../../test/builders';
import { getImageTexts } from '../../../../test/composerActions';
import {
  dragPlayer,
  getSlotIndex,
  launchEditor,
  LEFT_FLANK,
  runAccessibilityAction,
} from '../../../../test/editorActions';
import { pressControl } from '../../../../test/renderApp';

const LB = getSlotIndex('4-3-3', 'LB');
const squad = buildSquad({ starters: buildPlayers(11) });

describe('a starter dropped on open pitch space', () => {
  async function launchAndDrop() {
    const app = await launchEditor(squad);
    await dragPlayer('player-2', LEFT_FLANK);
    return app;
  }

  it('is stored in the role of that zone', async () => {
    const { loadSquad } = await launchAndDrop();

    expect((await loadSquad()).slots[LB]).toMatchObject({ playerId: 'player-2', role: 'LWB' });
  });

  it('changes the formation’s label', async () => {
    await launchAndDrop();

    expect(screen.getByText('3-2-2-3')).toBeOnTheScreen();
  });

  it('returns on Undo', async () => {
    const { loadSquad } = await launchAndDrop();

    await pressControl('Undo');

    expect((await loadSquad()).slots).toEqual(squad.slots);
  });

  it('returns when the shape is reset', async () => {
    const { loadSquad } = await launchAndDrop();

    await pressControl('Formation');
    await pressControl('Reset to 4-3-3');

    expect((await loadSquad()).slots).toEqual(squad.slots);
  });
});

it('moves a slot into open space by screen-reader action and announces its new role', async () => {
  await launchEditor(squad);
  await runAccessibilityAction('slot-LB', 'move');

  await pressControl(/^Left wing-back/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'player-2 moved to Left wing-back',
  );
});

it("moves the goalkeeper within the penalty area through the screen reader's action", async () => {
  const { loadSquad } = await launchEditor(squad);
  await runAccessibilityAction('slot-GK', 'move');

  await pressControl(/^Goalkeeper \(left\)/);

  expect((await loadSquad()).slots[0]).toMatchObject({ role: 'GK', x: 0.3 });
});

describe('a change to five a side', () => {
  async function chooseFormation(teamSizeLabel: string, formationLabel: string) {
    await pressControl('Formation');
    await pressControl(teamSizeLabel, 'radio');
    await pressControl(formationLabel, 'radio');
  }

  it('benches six starters', async () => {
    const { loadSquad } = await launchEditor(squad);

    await chooseFormation('5-a-side', '1-2-1');

    expect((await loadSquad()).benchPlayerIds).toHaveLength(6);
  });

  it('is reverted by choosing the first formation again', async () => {
    const { loadSquad } = await launchEditor(squad);
    await chooseFormation('5-a-side', '1-2-1');

    await chooseFormation('11-a-side', '4-3-3');

    expect((await loadSquad()).slots).toEqual(squad.slots);
  });
});

describe('the image of a seven-a-side squad with six players', () => {
  beforeEach(async () => {
    await launchEditor(buildSquad({ formationId: '2-3-1', starters: buildPlayers(6) }));
    await pressControl('Share');
  });

  it('names the team size in its subtitle', () => {
    expect(screen.getByDisplayValue('7-a-side line-up')).toBeOnTheScreen();
  });

  it('draws no empty shirt', () => {
    expect(getImageTexts()).not.toContain('ST');
  });
});

it('draws an empty shirt with its role in the image of an eleven-a-side squad', async () => {
  await launchEditor(buildSquad({ formationId: '4-3-3', starters: buildPlayers(6) }));

  await pressControl('Share');

  expect(getImageTexts()).toContain('ST');
});
