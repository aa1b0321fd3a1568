import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPresetRule, buildRule, buildSquad } from '../../../../test/builders';
import { closeSheet } from '../../../../test/quotaActions';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { buildClubSquad } from '../../../../test/seedDatabase';
import { RULE_MAXIMUMS } from '../../../engine/quota/ruleEdits';
import type { Squad } from '../../../types/squad';

async function openRuleSheet(squad: Squad) {
  const app = await renderApp({ squads: [squad] });
  await pressControl(squad.name);
  await pressControl('Foreign rule');
  await screen.findByRole('switch', { name: 'Count foreign players' });
  return { ...app, loadStoredRule: async () => (await app.loadStoredSquads())[0].foreignRule };
}

/** A squad whose players were picked one by one. */
function buildPickedSquad(clubId: string): Squad {
  return { ...buildClubSquad(clubId), sourceTeam: null, foreignRule: null };
}

async function toggleRule() {
  await pressControl('Count foreign players', 'switch');
}

async function adjustStepper(name: string, actionName: 'increment' | 'decrement') {
  const stepper = await screen.findByRole('adjustable', { name });
  await act(async () => fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName } }));
}

describe('the first switch-on', () => {
  it("takes the preset and nation of the members' club", async () => {
    const app = await openRuleSheet(buildPickedSquad('al-hilal'));

    await toggleRule();

    await screen.findByRole('button', { name: 'League, Saudi Pro League 2025-26' });
    expect(await app.loadStoredRule()).toMatchObject({ homeNation: 'SAU', foreignMax: 8 });
  });

  it("takes the preset of the device's region when no member has a club", async () => {
    const app = await openRuleSheet(buildSquad());

    await toggleRule();

    await screen.findByRole('switch', { checked: true });
    expect(await app.loadStoredRule()).toEqual(buildPresetRule('premier-league-2026-27'));
  });

  it('shows an error and stays off when the club cannot be read', async () => {
    const app = await openRuleSheet(buildPickedSquad('galatasaray'));
    jest.spyOn(app.services.sqlDatabase, 'selectRows').mockRejectedValue(new Error('I/O error'));

    await toggleRule();

    expect(await screen.findByText("The rule couldn't be switched on. Try again.")).toBeVisible();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

it('keeps the values while the rule is off', async () => {
  const foreignRule = buildRule({ foreignMax: 7, homeNation: 'BRA' });
  const app = await openRuleSheet(buildSquad({ foreignRule }));

  await toggleRule();
  await screen.findByRole('switch', { checked: false });
  await toggleRule();

  await screen.findByRole('switch', { checked: true });
  expect(await app.loadStoredRule()).toEqual(foreignRule);
});

it('fills every value from a preset that a search finds', async () => {
  const app = await openRuleSheet(buildSquad({ foreignRule: buildRule() }));
  await pressControl('League, Custom limits');

  fireEvent.changeText(screen.getByLabelText('Search leagues'), 'japan');
  await pressControl(/^J1 League 2025,/, 'radio');

  expect(await app.loadStoredRule()).toEqual(buildPresetRule('j1-league-2025'));
});

describe('Undo', () => {
  const foreignRule = buildRule({ foreignMax: 7 });

  async function incrementMaximumTwice() {
    await adjustStepper('Foreign places', 'increment');
    await adjustStepper('Foreign places', 'increment');
    await closeSheet();
  }

  it('reverts every change of one visit', async () => {
    const app = await openRuleSheet(buildSquad({ foreignRule }));
    await incrementMaximumTwice();

    await pressControl('Undo');

    expect(await app.loadStoredRule()).toEqual(foreignRule);
  });

  it('keeps the changes of an earlier visit', async () => {
    const app = await openRuleSheet(buildSquad({ foreignRule }));
    await incrementMaximumTwice();
    await pressControl('Foreign rule');
    await incrementMaximumTwice();

    await pressControl('Undo');

    expect(await app.loadStoredRule()).toMatchObject({ foreignMax: 9 });
  });
});

describe('More limits', () => {
  async function openMoreLimits(foreignRule = buildRule()) {
    const app = await openRuleSheet(buildSquad({ foreignRule }));
    await pressControl(/^More limits/);
    return app;
  }

  it('sets a limit on starters', async () => {
    const app = await openMoreLimits();

    await pressControl('Limit foreign starters', 'switch');
    await pressControl('Foreign starters: fewer');

    expect(await app.loadStoredRule()).toMatchObject({ startingForeignMax: 7 });
  });

  it('restores a maximum that was made unlimited', async () => {
    const app = await openMoreLimits(buildRule({ foreignMax: 6 }));

    await pressControl('Unlimited foreign places', 'switch');
    await pressControl('Unlimited foreign places', 'switch');

    expect(await app.loadStoredRule()).toMatchObject({ foreignMax: 6 });
  });

  it('exempts a group and a single nation', async () => {
    const app = await openMoreLimits();

    await pressControl('EAEU', 'checkbox');
    await pressControl(/^Choose one by one,/);
    await pressControl('Albania', 'checkbox');

    expect(await app.loadStoredRule()).toMatchObject({
      exemptNationCodes: ['ALB', 'ARM', 'BLR', 'KAZ', 'KGZ', 'RUS'],
    });
  });
});

it('returns to the rule when the nation list is closed', async () => {
  await openRuleSheet(buildSquad({ foreignRule: buildRule() }));
  await pressControl('Home nation, England');

  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Home nation, England' })).toBeVisible();
});

it('shows the verdict of a squad that is over the quota', async () => {
  await openRuleSheet(buildSquad({ foreignCount: 11 }));

  expect(screen.getByText('1 over the quota')).toBeVisible();
});

it('updates the counter and the verdict when a maximum changes', async () => {
  await openRuleSheet(buildSquad({ foreignCount: 11 }));

  await pressControl('Foreign places: more');

  expect(screen.getByLabelText('Foreign players: 11 of 11.')).toBeVisible();
  expect(screen.getByText('Within the quota')).toBeVisible();
});

it('selects no preset for custom maximums', async () => {
  await openRuleSheet(buildSquad({ foreignRule: buildPresetRule('super-lig-2026-27') }));

  await pressControl('Foreign places: fewer');

  expect(screen.getByText('Custom limits')).toBeVisible();
});

it.each([
  ['increment', 5],
  ['decrement', 3],
] as const)(
  "adjusts a maximum with a screen reader's %s action",
  async (actionName, expectedValue) => {
    await openRuleSheet(buildSquad({ foreignRule: buildRule() }));

    await adjustStepper('Extra young places', actionName);

    expect(screen.getByRole('adjustable', { name: 'Extra young places' })).toHaveAccessibilityValue(
      { now: expectedValue },
    );
  },
);

it.each([
  [0, 'Foreign places: fewer'],
  [RULE_MAXIMUMS.foreignMax, 'Foreign places: more'],
])('at a foreignMax of %i disables "%s"', async (foreignMax, name) => {
  await openRuleSheet(buildSquad({ foreignRule: buildRule({ foreignMax }) }));

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('hides the threshold and the young counter when youngForeignMax reaches 0', async () => {
  await openRuleSheet(buildSquad({ foreignRule: buildRule({ youngForeignMax: 1 }) }));

  await pressControl('Extra young places: fewer');

  expect(screen.queryByRole('button', { name: /^Young if born/ })).toBeNull();
  expect(screen.queryByLabelText(/^Young foreign players: \d of \d\.$/)).toBeNull();
});

it('recounts when the threshold changes', async () => {
  await openRuleSheet(buildSquad({ youngForeignCount: 2 }));

  await pressControl(/^Young if born on or after,/);
  await act(async () => fireEvent(screen.getByTestId('date-picker'), 'change', '2006-01-01'));

  expect(screen.getByLabelText('Foreign players: 2 of 10.')).toBeVisible();
});
