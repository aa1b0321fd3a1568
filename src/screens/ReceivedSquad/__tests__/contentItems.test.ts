import { buildPlayer, buildSquad } from '../../../../test/builders';
import { buildSquadWithTransfers } from '../../../../test/fixtures/squadWithTransfers';
import { EUROS } from '../../../../test/transferFixtures';
import { createContentItems } from '../contentItems';

it('omits the headings of empty sections', () => {
  const squad = buildSquad({ bench: [buildPlayer()] });

  expect(createContentItems(squad, EUROS)).toMatchObject([
    { type: 'heading', titleKey: 'receive.bench', rowCount: 1 },
    { type: 'substitute' },
  ]);
});

it('gives a signing distinct keys among the ins and on the bench', () => {
  const keys = createContentItems(buildSquadWithTransfers(), EUROS).map(({ key }) => key);

  expect(new Set(keys).size).toBe(keys.length);
});
