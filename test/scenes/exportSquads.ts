import { changeFormation } from '../../src/engine/formation/changeFormation';
import { getRoleFitCost } from '../../src/engine/formation/roleFit';
import { autoFill } from '../../src/engine/squad/autoFill';
import { suggestBackups } from '../../src/engine/squad/depth';
import { updateImagePrefs } from '../../src/engine/squad/imagePrefs';
import { linkBackup } from '../../src/engine/squad/backupEdits';
import { addPlayerToBench, setCaptain, setMemberStatus } from '../../src/engine/squad/memberEdits';
import {
  getBenchMembers,
  getMemberCount,
  getMembers,
  getStarters,
} from '../../src/engine/squad/selectors';
import { startPlayer } from '../../src/engine/squad/slotEdits';
import {
  addDeparture,
  markAsSigning,
  setTransferTerms,
} from '../../src/engine/transfer/transferEdits';
import { IMAGE_KINDS, type ImagePrefs } from '../../src/types/image';
import type { Player } from '../../src/types/player';
import type { Squad, SquadMember } from '../../src/types/squad';
import { buildPlayer, buildRule, buildSquad } from '../builders';
import { buildClubSquad, getRealSnapshot } from '../seedDatabase';
import { EUROS } from '../transferFixtures';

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

function getBenchPlayerIds(squad: Squad, position: Player['position']) {
  return getBenchMembers(squad)
    .filter(({ player }) => player.position === position)
    .map(({ player }) => player.id);
}

/** Has backups, an injury and both kinds of uncounted player. */
export function buildSquadWithUncountedMembers() {
  let squad = buildSquadWithRule('galatasaray', 'Transfer plan', 'TUR');
  const [goalkeeperId] = getBenchPlayerIds(squad, 'GK');
  const [firstDefenderId, secondDefenderId] = getBenchPlayerIds(squad, 'DF');
  const [outgoingId, outOfSquadId] = getBenchPlayerIds(squad, 'MF');
  squad = linkBackup(squad, goalkeeperId, 0);
  squad = linkBackup(squad, firstDefenderId, 1);
  squad = linkBackup(squad, secondDefenderId, 1);
  squad = setMemberStatus(squad, getStarters(squad)[4].player.id, 'injured');
  squad = setMemberStatus(squad, outgoingId, 'outgoing');
  return setMemberStatus(squad, outOfSquadId, 'outOfSquad');
}

export function buildFortyPlayerSquad() {
  const squad = buildMergedSquad(['arsenal', 'barcelona', 'napoli'], 40);
  return { ...squad, name: 'Everyone we are linked with' };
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

/** Links each bench player to the slot with the lowest getRoleFitCost. */
export function linkAllBackups(squad: Squad) {
  return getBenchMembers(squad).reduce((result, { player }) => {
    const costs = squad.slots.map(({ role }) => getRoleFitCost(player, role));
    return linkBackup(result, player.id, costs.indexOf(Math.min(...costs)));
  }, squad);
}

/** Signs the first members of sellingSquad, and sells the last of squad. Every third is a loan. */
export function addTransfers(squad: Squad, sellingSquad: Squad, inCount: number, outCount: number) {
  const clubs = getRealSnapshot().clubs.filter(({ id }) => id !== squad.sourceTeam?.id);
  const createTerms = ({ player }: SquadMember, index: number) =>
    index % 3 === 2
      ? { kind: 'loan' as const, fee: null, clubName: clubs[index].name }
      : {
          kind: 'permanent' as const,
          fee: player.marketValue && { cents: player.marketValue, currencyCode: 'EUR' },
          clubName: clubs[index].name,
        };
  const reducedSquad = getMembers(squad)
    .reverse()
    .slice(0, outCount)
    .reduce(
      (result, member, index) => addDeparture(result, member.player.id, createTerms(member, index)),
      squad,
    );
  return getMembers(sellingSquad)
    .slice(0, inCount)
    .reduce((result, member, index) => {
      const { id, clubName } = member.player;
      const signedSquad = markAsSigning(addPlayerToBench(result, member.player), id, EUROS);
      return setTransferTerms(signedSquad, id, 'in', { ...createTerms(member, index), clubName });
    }, reducedSquad);
}

/** Has a captain, three signings of whom two start, four departures and a full depth chart. */
export function buildTransferWindowSquad(): Squad {
  const clubSquad = buildClubSquad('fenerbahce', { id: 'window', name: 'Fenerbahçe' });
  const sellingSquad = buildClubSquad('arsenal');
  const signings = getStarters(sellingSquad)
    .slice(-5)
    .filter((_, index) => index % 2 === 0);
  const squad = addTransfers(clubSquad, buildSquad({ bench: signings }), 3, 4);
  const startedSquad = startPlayer(
    startPlayer(squad, signings[0].player.id, 6),
    signings[2].player.id,
    9,
  );
  return suggestBackups(setCaptain(startedSquad, squad.slots[2].playerId));
}

/** Has count members, from the squads of clubIds in order. */
export function buildMergedSquad(clubIds: readonly string[], count: number) {
  const [firstId, ...otherIds] = clubIds;
  const { name } = getRealSnapshot().clubs.find(({ id }) => id === firstId);
  const squad = buildClubSquad(firstId, { id: firstId, name });
  return otherIds
    .flatMap((clubId) => getMembers(buildClubSquad(clubId)))
    .slice(0, count - getMemberCount(squad))
    .reduce((result, { player }) => addPlayerToBench(result, player), squad);
}

export function buildNationalSquad() {
  const snapshot = getRealSnapshot();
  const team = snapshot.nationalTeams.find(({ countryCode }) => countryCode === 'NOR');
  const players = team.members.map(({ playerId, kitNumber }) => {
    const player = snapshot.players.find(({ id }) => id === playerId);
    const clubName = snapshot.clubs.find(({ id }) => id === player.clubId)?.name ?? null;
    return buildPlayer({ ...player, kitNumber, clubName });
  });
  return suggestBackups(
    autoFill(buildSquad({ id: 'national', name: 'Norway' }), { team, competition: null, players }),
  );
}
