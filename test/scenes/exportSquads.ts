import { changeFormation } from '../../src/engine/formation/changeFormation';
import { updateImagePrefs } from '../../src/engine/squad/imagePrefs';
import { linkBackup } from '../../src/engine/squad/backupEdits';
import { addPlayerToBench, setMemberStatus } from '../../src/engine/squad/memberEdits';
import { getMemberCount, getMembers, getStarters } from '../../src/engine/squad/selectors';
import { IMAGE_KINDS, type ImagePrefs } from '../../src/types/image';
import type { Squad } from '../../src/types/squad';
import { buildPlayer, buildRule, buildSquad } from '../builders';
import { buildClubSquad } from '../seedDatabase';

const LONG_NAMES = [
  'Vanja Milinković-Savić',
  'Alexander-Arnold',
  'Papastathopoulos',
  'Van den Berg',
  'Carter-Vickers',
  'Maitland-Niles',
  'Oxlade-Chamberlain',
  'Ward-Prowse',
  'Dewsbury-Hall',
  'Kvaratskhelia',
  'Calvert-Lewin',
];

export function applyImagePrefs(squad: Squad, changes: Partial<ImagePrefs>) {
  return IMAGE_KINDS.reduce((result, kind) => updateImagePrefs(result, kind, changes), squad);
}

export function buildSquadWithRule(clubId: string, name: string, homeNation: string) {
  return buildClubSquad(clubId, {
    id: clubId,
    name,
    foreignRule: buildRule({ id: clubId, homeNation }),
  });
}

/** Has backups, an injury and both kinds of uncounted player. */
export function buildPlannedSquad() {
  const squad = buildSquadWithRule('galatasaray', 'Transfer plan', 'TUR');
  const [first, second, third, fourth, fifth] = squad.benchPlayerIds;
  const withBackups = linkBackup(linkBackup(linkBackup(squad, first, 0), second, 1), third, 1);
  const withInjury = setMemberStatus(withBackups, getStarters(squad)[4].player.id, 'injured');
  return setMemberStatus(setMemberStatus(withInjury, fourth, 'outgoing'), fifth, 'outOfSquad');
}

export function buildFortyPlayerSquad() {
  const squad = buildSquadWithRule('arsenal', 'Everyone we are linked with', 'ENG');
  return [...getMembers(buildClubSquad('barcelona')), ...getMembers(buildClubSquad('napoli'))]
    .slice(0, 40 - getMemberCount(squad))
    .reduce((result, { player }) => addPlayerToBench(result, player), squad);
}

export function buildElevenPlayerSquad(clubId: string, name: string) {
  const { formationId, badge, ...squad } = buildClubSquad(clubId, { id: clubId });
  return buildSquad({
    id: clubId,
    name,
    formationId,
    badge,
    starters: getStarters({ ...squad, formationId }),
  });
}

export function buildLongNameSquad() {
  const starters = LONG_NAMES.map((name, index) =>
    buildPlayer({ id: `long-${index}`, name, kitNumber: index + 1, nationalityCode: 'SRB' }),
  );
  const squad = buildSquad({
    id: 'long',
    name: 'Wolverhampton Wanderers winter window 27',
    starters,
    bench: getMembers(buildClubSquad('bayern-munich')).slice(0, 16),
    foreignRule: buildRule({ id: 'long', homeNation: 'DEU', foreignMax: 25 }),
  });
  return changeFormation(squad, '5-3-2');
}

/** Eight foreign and six young players, who fit 10+4. */
export function buildYoungOverflowSquad() {
  const squad = buildSquadWithRule('fenerbahce', 'Youth project', 'TUR');
  const membersById = Object.fromEntries(
    getMembers(squad).map((member, index) => {
      const foreignCategory = index < 8 ? 'foreign' : 'youngForeign';
      return [member.player.id, { ...member, countAs: index < 14 ? foreignCategory : 'domestic' }];
    }),
  ) as Squad['membersById'];
  return { ...squad, membersById };
}

export function buildBlackKitSquad(): Squad {
  const squad = buildSquadWithRule('besiktas', 'Away kit', 'TUR');
  return {
    ...squad,
    badge: { ...squad.badge, primary: '#000000', secondary: '#000000', kitPattern: 'solid' },
  };
}
