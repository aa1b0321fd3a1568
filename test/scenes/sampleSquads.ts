import { removeMember, setMemberStatus, addPlayerToSlot } from '../../src/engine/squad/memberEdits';
import { buildRule } from '../builders';
import { buildClubSquad } from '../seedDatabase';

/** A current team, a transfer plan made from it, and a squad of another club. */
export function buildSampleSquads() {
  const foreignRule = buildRule({ homeNation: 'TUR' });
  const currentTeam = buildClubSquad('galatasaray', {
    id: 'current',
    name: 'Current team',
    foreignRule: { ...foreignRule, id: 'current' },
  });
  const dreamTeam = buildClubSquad('real-madrid', {
    id: 'dream',
    name: 'Dream team',
    pitchStyleId: 'clay',
  });
  const planBase = buildClubSquad('galatasaray', {
    id: 'plan',
    name: 'Transfer plan',
    pitchStyleId: 'night',
    foreignRule: { ...foreignRule, id: 'plan' },
  });
  const withDepartures = setMemberStatus(
    removeMember(removeMember(planBase, 'mauro-icardi'), 'yusuf-demir'),
    'mario-lemina',
    'outgoing',
  );
  const transferPlan = addPlayerToSlot(
    removeMember(withDepartures, 'ilkay-gundogan'),
    dreamTeam.membersById['arda-guler'].player,
    8,
  );
  return [currentTeam, transferPlan, dreamTeam];
}
