import { buildSquad } from '../../../../test/builders';
import { getRealSnapshot } from '../../../../test/seedDatabase';
import { BADGE_LAYOUTS } from '../../../types/badge';
import { applyTeamDesign } from '../teamBadge';

const { badge } = buildSquad();
const { clubs, nationalTeams } = getRealSnapshot();

it('uses every layout for at least one real club', () => {
  const layouts = clubs.map((club) => applyTeamDesign(badge, club).layout);

  expect(new Set(layouts)).toEqual(new Set(BADGE_LAYOUTS));
});

it("shows a national team's flag", () => {
  expect(applyTeamDesign(badge, nationalTeams[0]).flagCode).toBe(nationalTeams[0].countryCode);
});

it('removes that flag for a club', () => {
  expect(applyTeamDesign(applyTeamDesign(badge, nationalTeams[0]), clubs[0]).flagCode).toBeNull();
});
