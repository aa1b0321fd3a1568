import fc from 'fast-check';
import { buildPlayer, buildPlayers, buildSquad } from './builders';
import { positionArbitrary } from './slotMoves';
import { buildMoney, EUROS } from './transferFixtures';
import { ELEVEN_A_SIDE_FORMATIONS } from '../src/data/elevenASideFormations';
import { COUNT_AS_VALUES, MEMBER_STATUSES, type Squad } from '../src/types/squad';
import { TRANSFER_KINDS } from '../src/types/transfer';
import { changeFormation } from '../src/engine/formation/changeFormation';
import { moveSlot } from '../src/engine/formation/moveSlot';
import { addPlayerWithSigning } from '../src/engine/transfer/addPlayerWithSigning';
import { replaceCustomPlayer } from '../src/engine/transfer/replaceCustomPlayer';
import {
  addDeparture,
  cancelDeparture,
  completeTransfers,
  setBudget,
  setTransferTerms,
  unmarkSigning,
} from '../src/engine/transfer/transferEdits';
import { linkBackup, unlinkBackup } from '../src/engine/squad/backupEdits';
import {
  addPlayerToBench,
  addPlayerToSlot,
  removeMember,
  replaceMember,
  setMemberCountAs,
  setMemberKitNumber,
  setMemberStatus,
} from '../src/engine/squad/memberEdits';
import { benchPlayer, startPlayer, swapSlotPlayers } from '../src/engine/squad/slotEdits';

const players = [
  ...buildPlayers(14),
  buildPlayer({ id: 'copy', source: 'custom', originalPlayerId: 'player-1' }),
];
export const INITIAL_SQUAD = buildSquad({
  starters: players.slice(0, 6),
  bench: players.slice(6, 11),
});

const player = fc.constantFrom(...players);
const playerId = player.map(({ id }) => id);
const slotIndex = fc.nat(10);
const money = fc.option(fc.nat(2).map((millions) => buildMoney(millions)));
const terms = fc.record({
  kind: fc.constantFrom(...TRANSFER_KINDS),
  fee: money,
  clubName: fc.constantFrom(null, 'Nordvik'),
});

function generateEdit<Args extends unknown[]>(
  edit: (squad: Squad, ...args: Args) => Squad,
  args: fc.Arbitrary<Args>,
) {
  return args.map((values) => (squad: Squad) => edit(squad, ...values));
}

/** Any edit of INITIAL_SQUAD, or of a squad that such edits made from it. */
export const editArbitrary = fc.oneof(
  generateEdit(swapSlotPlayers, fc.tuple(slotIndex, slotIndex)),
  generateEdit(moveSlot, fc.tuple(slotIndex, positionArbitrary)),
  generateEdit(benchPlayer, fc.tuple(playerId)),
  generateEdit(startPlayer, fc.tuple(playerId, slotIndex)),
  generateEdit(linkBackup, fc.tuple(playerId, slotIndex)),
  generateEdit(unlinkBackup, fc.tuple(playerId, slotIndex)),
  generateEdit(addPlayerToBench, fc.tuple(player)),
  generateEdit(addPlayerToSlot, fc.tuple(player, slotIndex)),
  generateEdit(replaceMember, fc.tuple(playerId, player)),
  generateEdit(removeMember, fc.tuple(playerId)),
  generateEdit(setMemberStatus, fc.tuple(playerId, fc.constantFrom(...MEMBER_STATUSES))),
  generateEdit(
    addPlayerWithSigning,
    fc.tuple(player, fc.constant({ kind: 'bench', isSigning: true } as const), fc.constant(EUROS)),
  ),
  generateEdit(unmarkSigning, fc.tuple(playerId)),
  generateEdit(addDeparture, fc.tuple(playerId, terms)),
  generateEdit(cancelDeparture, fc.tuple(playerId)),
  generateEdit(setTransferTerms, fc.tuple(playerId, fc.constantFrom('in', 'out'), terms)),
  generateEdit(replaceCustomPlayer, fc.tuple(playerId, fc.constantFrom(...players.slice(0, 14)))),
  generateEdit(setBudget, fc.tuple(money)),
  generateEdit(completeTransfers, fc.tuple()),
  generateEdit(setMemberCountAs, fc.tuple(playerId, fc.constantFrom(...COUNT_AS_VALUES))),
  generateEdit(setMemberKitNumber, fc.tuple(playerId, fc.option(fc.nat(99)))),
  generateEdit(
    changeFormation,
    fc.tuple(fc.constantFrom(...ELEVEN_A_SIDE_FORMATIONS.map(({ id }) => id))),
  ),
);
