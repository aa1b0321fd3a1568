import { screen } from '@testing-library/react-native';

import {
  buildMember,
  buildPlayer,
  buildPlayers,
  buildRule,
  buildSquad,
  type SquadOptions,
} from '../../../../test/builders';
import {
  getImageTexts,
  queryImageElements,
  renderComposer,
} from '../../../../test/composerActions';
import { pressControl, renderApp } from '../../../../test/renderApp';

const signing = buildMember({
  player: buildPlayer({ id: 'Okonjo' }),
  transfer: {
    direction: 'in',
    kind: 'permanent',
    fee: { cents: 2_400_000_000, currencyCode: 'EUR' },
    clubName: null,
  },
});

describe('the line-up image', () => {
  it('marks the captain', async () => {
    await renderComposer(buildSquad({ starters: buildPlayers(2), captainId: 'player-2' }));

    expect(queryImageElements('captain-icon')).toHaveLength(1);
  });

  it('marks a signing on the pitch', async () => {
    await renderComposer(buildSquad({ starters: [signing] }));

    expect(getImageTexts()).toContain('NEW');
  });
});

describe('the transfer image', () => {
  it('is not offered for a squad without transfers', async () => {
    await renderComposer(buildSquad());

    expect(screen.queryByRole('radio', { name: 'Transfers' })).toBeNull();
  });

  it("shows a signing's fee", async () => {
    await renderComposer(buildSquad({ starters: [signing] }));

    await pressControl('Transfers', 'radio');

    expect(getImageTexts()).toContain('€24M');
  });

  it('hides the fee when Fees is off', async () => {
    await renderComposer(buildSquad({ starters: [signing] }));
    await pressControl('Transfers', 'radio');

    await pressControl('Fees', 'checkbox');

    expect(getImageTexts()).not.toContain('€24M');
  });
});

describe('the foreign players image', () => {
  async function renderForeignImage(options: SquadOptions) {
    await renderComposer(buildSquad(options));
    await pressControl('Foreign players', 'radio');
  }

  it.each([
    [10, 'WITHIN THE QUOTA'],
    [11, '1 OVER THE QUOTA'],
  ])('gives %i foreign players the verdict %s', async (foreignCount, expectedVerdict) => {
    await renderForeignImage({ foreignCount });

    expect(getImageTexts()).toContain(expectedVerdict);
  });

  it('explains young players in open foreign places', async () => {
    await renderForeignImage({ foreignCount: 8, youngForeignCount: 6 });

    expect(getImageTexts()).toContain('2 young players take open foreign places');
  });

  it('hides bench players without changing the counter', async () => {
    await renderForeignImage({ foreignCount: 3 });

    await pressControl('Substitutes', 'checkbox');

    expect(getImageTexts()).toEqual(expect.arrayContaining(['3/10', '+3 on the bench']));
    expect(getImageTexts()).not.toContain('foreign-1');
  });

  it('has one counter when youngForeignMax is 0', async () => {
    const foreignRule = buildRule({ youngForeignMax: 0, youngThreshold: null });
    await renderForeignImage({ foreignCount: 2, youngForeignCount: 1, foreignRule });

    expect(getImageTexts().filter((text) => text.includes('/'))).toEqual(['3/10']);
  });

  it('names the domestic players', async () => {
    await renderForeignImage({ foreignCount: 1, starters: [buildPlayer({ id: 'Akbulut' })] });

    expect(getImageTexts()).toEqual(expect.arrayContaining(['DOMESTIC · 1', 'Akbulut']));
  });

  it('offers the rule sheet while the rule is off', async () => {
    await renderForeignImage({});

    await pressControl('Set up the rule');

    expect(await screen.findByRole('switch')).not.toBeChecked();
  });
});

describe('the ins and outs image', () => {
  const outgoingPlayer = buildPlayer({ id: 'Quiroga' });
  const incomingPlayer = buildPlayer({
    id: 'Tavares',
    nationalityCode: 'BRA',
    birthDate: '2003-06-15',
    marketValue: 300_000_000,
  });

  beforeEach(async () => {
    const squads = [
      buildSquad({ starters: [outgoingPlayer], foreignRule: buildRule() }),
      buildSquad({
        id: 'squad-2',
        name: 'Transfer plan',
        starters: [incomingPlayer],
        foreignRule: buildRule({ id: 'squad-2' }),
      }),
    ];
    await renderApp({ squads });
    await pressControl('Compare squads');
    await pressControl('Share ins and outs');
  });

  it('lists each player under IN or OUT', () => {
    expect(getImageTexts().filter((text) => /^(IN|OUT|Tavares|Quiroga)$/.test(text))).toEqual([
      'IN',
      'Tavares',
      'OUT',
      'Quiroga',
    ]);
  });

  it('shows the change in age, value and quota', () => {
    expect(getImageTexts()).toEqual(
      expect.arrayContaining(['−8.0', '+€2M', 'Was 0+0', 'Within the quota']),
    );
  });

  it('hides the average age when Ages is off', async () => {
    await pressControl('Ages', 'checkbox');

    expect(getImageTexts()).not.toContain('AVERAGE AGE');
  });
});
