import { screen, waitFor, within } from '@testing-library/react-native';

import { buildMember, buildPlayer, buildSquad } from '../../../../test/builders';
import { launchEditor, openEditor, pressSlot } from '../../../../test/editorActions';
import { typeText } from '../../../../test/pickerActions';
import { pressControl } from '../../../../test/renderApp';
import { buildMoney, buildTerms, SOURCE_CLUB } from '../../../../test/transferFixtures';
import type { Squad } from '../../../types/squad';

const KEEPER = buildPlayer({ id: 'keeper', name: 'Rémi Valcourt', position: 'GK' });
const SUBSTITUTE = buildPlayer({ id: 'substitute', name: 'Pavel Hruška' });
const SIGNING = buildMember({
  player: buildPlayer({ id: 'signing', name: 'Chidi Okonjo' }),
  transfer: { ...buildTerms({ fee: buildMoney(24) }), direction: 'in' },
});
const SQUAD = buildSquad({
  sourceTeam: SOURCE_CLUB,
  starters: [KEEPER, SIGNING],
  bench: [SUBSTITUTE],
});

async function launchTransfers(squad: Squad = SQUAD) {
  const app = await launchEditor(squad);
  await pressControl(/^Transfers/);
  return app;
}

async function sellAndLoanPlayers() {
  await pressControl('Sell or loan');
  await pressControl('Sell Rémi Valcourt', 'checkbox');
  await pressControl('Loan out Pavel Hruška', 'checkbox');
  await pressControl('Add to the plan');
}

describe('the Transfers screen', () => {
  it('sells and loans several players in one visit', async () => {
    await launchTransfers();

    await sellAndLoanPlayers();

    const outs = within(screen.getByTestId('transfers-out'));
    expect(outs.getByRole('button', { name: 'Rémi Valcourt, €1M' })).toBeOnTheScreen();
    expect(outs.getByRole('button', { name: 'Pavel Hruška, Loan' })).toBeOnTheScreen();
  });

  it('reads a fee back as typed after a restart', async () => {
    const { relaunch } = await launchTransfers();
    await pressControl(/^Chidi Okonjo, €24M/);
    await typeText('Fee (EUR)', '12,25 M');
    await pressControl('Save');

    await relaunch();
    await openEditor(SQUAD.name);
    await pressControl(/^Transfers/);

    expect(screen.getByTestId('net-spend')).toHaveTextContent('€12.25M');
  });

  it('explains an ambiguous fee and keeps the text', async () => {
    await launchTransfers();
    await pressControl(/^Chidi Okonjo, €24M/);

    await typeText('Fee (EUR)', '1,250m');
    await pressControl('Save');

    expect(await screen.findByText(/can be read in two ways/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Fee (EUR)')).toHaveDisplayValue('1,250m');
  });

  it('does not select a typed fee when its field takes focus again', async () => {
    await launchTransfers();
    await pressControl(/^Chidi Okonjo, €24M/);

    await typeText('Fee (EUR)', '20');

    expect(screen.getByLabelText('Fee (EUR)')).toHaveProp('selectTextOnFocus', false);
  });

  it('asks before a typed fee is discarded', async () => {
    await launchTransfers();
    await pressControl(/^Chidi Okonjo, €24M/);
    await typeText('Fee (EUR)', '30m');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Fee (EUR)')).toHaveDisplayValue('30m');
  });

  it('asks before a typed budget is discarded', async () => {
    await launchTransfers();
    await pressControl('Set a budget');
    await typeText('Budget (EUR)', '20m');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Budget (EUR)')).toHaveDisplayValue('20m');
  });

  it('discards the selected departures after a confirmation', async () => {
    await launchTransfers();
    await pressControl('Sell or loan');
    await pressControl('Sell Rémi Valcourt', 'checkbox');

    await pressControl('Close');
    await pressControl('Discard');
    await waitFor(() =>
      expect(
        screen.queryByTestId('departure-list', { includeHiddenElements: true }),
      ).not.toBeOnTheScreen(),
    );
    await pressControl('Sell or loan');

    expect(screen.getByRole('checkbox', { name: 'Sell Rémi Valcourt' })).not.toBeChecked();
  });

  it('takes the other club from the suggestions', async () => {
    await launchTransfers();
    await pressControl(/^Chidi Okonjo, €24M/);

    await typeText('From club', 'galat');
    await pressControl('Galatasaray');
    await pressControl('Save');

    expect(await screen.findByText(/from Galatasaray/)).toBeOnTheScreen();
  });

  it('shows the count of unknown fees that the total excludes', async () => {
    const departure = buildMember({ player: SUBSTITUTE, status: 'outgoing' });

    await launchTransfers(buildSquad({ starters: [SIGNING], bench: [departure] }));

    expect(screen.getByText('Leaves out 1 unknown fee')).toBeOnTheScreen();
  });

  it('shows the amount to spend when a profit raises it above the budget', async () => {
    await launchTransfers(
      buildSquad({ starters: [KEEPER], bench: [SUBSTITUTE], budget: buildMoney(20) }),
    );

    await sellAndLoanPlayers();

    expect(screen.getByText('€21M to spend')).toBeOnTheScreen();
  });

  it('warns about a plan that is over budget', async () => {
    await launchTransfers();

    await pressControl('Set a budget');
    await typeText('Budget (EUR)', '20m');
    await pressControl('Save');

    expect(await screen.findByText('€4M over the €20M budget')).toBeOnTheScreen();
  });

  it('keeps a typed fee when the database player replaces a rumoured one', async () => {
    const player = buildPlayer({ id: 'rumour', source: 'custom', name: 'Arda Guler' });
    const { loadSquad } = await launchTransfers(buildSquad({ starters: [{ ...SIGNING, player }] }));
    await pressControl(/^Arda Guler, €24M/);
    await typeText('Fee (EUR)', '30m');

    await pressControl('Use this player');
    await pressControl('Save');

    expect((await loadSquad()).membersById['arda-guler'].transfer?.fee).toEqual(buildMoney(30));
  });

  it('removes the departures when the transfers are completed', async () => {
    const { loadSquad } = await launchTransfers();
    await sellAndLoanPlayers();

    await pressControl('Complete transfers');
    await pressControl('Complete');

    expect(Object.keys((await loadSquad()).membersById)).toEqual(['signing']);
  });

  it('restores completed transfers in one undo step', async () => {
    const { loadSquad } = await launchTransfers();
    await sellAndLoanPlayers();
    const { membersById } = await loadSquad();
    await pressControl('Complete transfers');
    await pressControl('Complete');

    await pressControl('Undo');

    expect((await loadSquad()).membersById).toEqual(membersById);
  });

  it('lists only affordable players with "Within budget"', async () => {
    await launchTransfers({ ...SQUAD, budget: buildMoney(30) });
    await pressControl('Sign a player');
    await typeText('Name, club or nation', 'erling haaland');
    await screen.findByText('Erling Haaland');

    await pressControl('Within budget', 'checkbox');

    expect(await screen.findByText('Nobody matches with these filters on.')).toBeOnTheScreen();
  });

  it('hides foreign players at the limit with "Fits the quota"', async () => {
    await launchTransfers(buildSquad({ foreignCount: 10 }));
    await pressControl('Sign a player');
    await typeText('Name, club or nation', 'erling haaland');
    await screen.findByText('Erling Haaland');

    await pressControl('Fits the quota', 'checkbox');

    expect(await screen.findByText('Nobody matches with these filters on.')).toBeOnTheScreen();
  });

  it('signs a rumoured player with a value and roles', async () => {
    const { loadSquad } = await launchTransfers();
    await pressControl('Sign a player');
    await pressControl('Add custom player');

    await typeText('Name', 'Yuri Mbarga');
    await typeText('Value (EUR)', '750k');
    await pressControl('Central midfielder', 'checkbox');
    await pressControl('Save');

    expect(Object.values((await loadSquad()).membersById)).toContainEqual(
      expect.objectContaining({
        player: expect.objectContaining({ marketValue: buildMoney(0.75).cents, roles: ['CM'] }),
        transfer: expect.objectContaining({ direction: 'in', fee: buildMoney(0.75) }),
      }),
    );
  });
});

describe('the pitch', () => {
  it('shows the "New" mark on a signing', async () => {
    await launchEditor(SQUAD);

    expect(screen.getByTestId('slot-LB')).toHaveAccessibleName(/New signing/);
  });
});

describe('the player sheet', () => {
  it("offers a sold starter's slot in the picker", async () => {
    await launchEditor(SQUAD);
    await pressSlot('GK');

    await pressControl('Sell');
    await pressControl('Save and pick a replacement');

    expect(await screen.findByRole('heading', { name: /^Pick a goalkeeper$/i })).toBeOnTheScreen();
  });

  it('loans a player out without a fee', async () => {
    const { loadSquad } = await launchEditor(SQUAD);
    await pressSlot('GK');

    await pressControl('Loan out');
    await pressControl('Save');

    expect((await loadSquad()).membersById.keeper.transfer).toMatchObject({
      kind: 'loan',
      fee: null,
    });
  });

  it('removes the "New" mark with "Already at the club"', async () => {
    await launchEditor(SQUAD);
    await pressSlot('LB');

    await pressControl('Already at the club');
    await pressControl('Close');

    expect(screen.getByTestId('slot-LB')).not.toHaveAccessibleName(/New signing/);
  });

  it("replaces a rumoured player with the database's player of that name", async () => {
    const player = buildPlayer({ id: 'rumour', source: 'custom', name: 'Arda Guler' });
    const { loadSquad } = await launchEditor(buildSquad({ starters: [{ ...SIGNING, player }] }));
    await pressSlot('GK');

    await pressControl('Use this player');

    expect((await loadSquad()).membersById['arda-guler'].transfer).toEqual(SIGNING.transfer);
  });
});
