import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRule, buildSquad } from '../../../../test/builders';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { buildClubSquad } from '../../../../test/seedDatabase';
import { QUOTA_MAX } from '../../../engine/quota/ruleEdits';
import type { Squad } from '../../../types/squad';

async function openRuleSheet(squad: Squad) {
  const app = await renderApp({ squads: [squad] });
  await pressControl(squad.name);
  await pressControl('Foreign rule');
  await screen.findByRole('switch');
  return { ...app, loadStoredRule: async () => (await app.loadStoredSquads())[0].foreignRule };
}

async function toggleRule() {
  await pressControl('Count foreign players', 'switch');
}

async function adjustStepper(name: string, actionName: 'increment' | 'decrement') {
  const stepper = screen.getByRole('adjustable', { name });
  await act(async () => fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName } }));
}

describe('the first switch-on', () => {
  it("takes the preset and nation of the members' club", async () => {
    const app = await openRuleSheet(buildClubSquad('al-hilal'));

    await toggleRule();

    await screen.findByRole('radio', { name: 'Saudi Pro League 8+2, 2025-26', checked: true });
    expect(await app.loadStoredRule()).toMatchObject({ homeNation: 'SAU', foreignMax: 8 });
  });

  it("takes 10+4 and the device's region when no member has a club", async () => {
    const app = await openRuleSheet(buildSquad());

    await toggleRule();

    await screen.findByRole('switch', { checked: true });
    expect(await app.loadStoredRule()).toEqual(buildRule());
  });

  it('shows an error and stays off when the club cannot be read', async () => {
    const app = await openRuleSheet(buildClubSquad('galatasaray'));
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

it('fills the maximums, threshold and home nation from a preset', async () => {
  const app = await openRuleSheet(buildSquad({ foreignRule: buildRule() }));

  await pressControl('Süper Lig 12+2, 2025-26', 'radio');

  expect(await app.loadStoredRule()).toMatchObject({
    homeNation: 'TUR',
    foreignMax: 12,
    youngForeignMax: 2,
    youngThreshold: '2002-01-01',
  });
});

it('keeps the preset selected when the home nation changes', async () => {
  await openRuleSheet(buildSquad({ foreignRule: buildRule({ homeNation: 'TUR' }) }));

  await pressControl('Home nation, Türkiye');
  fireEvent.changeText(screen.getByLabelText('Search nations'), 'engl');
  await pressControl('England', 'radio');

  expect(screen.getByRole('button', { name: 'Home nation, England' })).toBeVisible();
  expect(screen.getByRole('radio', { name: /^Süper Lig 10\+4/ })).toBeChecked();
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
  await openRuleSheet(buildSquad({ foreignRule: buildRule() }));

  await pressControl('Foreign places: fewer');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByText('Custom limits')).toBeVisible();
});

it.each([
  ['increment', 5],
  ['decrement', 3],
] as const)("adjusts a maximum with a screen reader's %s action", async (actionName, now) => {
  await openRuleSheet(buildSquad({ foreignRule: buildRule() }));

  await adjustStepper('Extra young places', actionName);

  expect(screen.getByRole('adjustable', { name: 'Extra young places' })).toHaveAccessibilityValue({
    now,
  });
});

it.each([
  [0, 'Foreign places: fewer'],
  [QUOTA_MAX, 'Foreign places: more'],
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
