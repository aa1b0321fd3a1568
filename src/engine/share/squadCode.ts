import * as v from 'valibot';

import type { Squad } from '../../types/squad';
import { replacePlayers } from '../squad/replacePlayers';
import { getMembers } from '../squad/selectors';
import { decodeFrame, encodeFrame, type SquadCodeError } from './codeFrame';
import {
  formatSquadDocument,
  MAX_MEMBER_COUNT,
  squadDocumentSchema,
  type SquadDocument,
} from './squadDocument';

const TARGET_CODE_LENGTH = 2000;

export type DecodedSquad = { document: SquadDocument } | { error: SquadCodeError };

function omitLocalNames(squad: Squad): Squad {
  const players = getMembers(squad).map(({ player }) => ({
    ...player,
    localNames: {},
    localShortNames: {},
  }));
  return replacePlayers(squad, new Map(players.map((player) => [player.id, player])));
}

/**
 * Omits local names from a code longer than TARGET_CODE_LENGTH, since the receiver's database
 * restores them. decodeSquad refuses the code of more than MAX_MEMBER_COUNT members.
 */
export function encodeSquad(squad: Squad): string {
  const code = encodeFrame(formatSquadDocument(squad));
  return code.length <= TARGET_CODE_LENGTH
    ? code
    : encodeFrame(formatSquadDocument(omitLocalNames(squad)));
}

function isMemberLimitIssue({ type, requirement }: v.GenericIssue): boolean {
  return type === 'max_length' && requirement === MAX_MEMBER_COUNT;
}

/** text is the code alone or a whole message. Never throws. */
export function decodeSquad(text: string): DecodedSquad {
  const frame = decodeFrame(text);
  if ('error' in frame) {
    return frame;
  }
  const result = v.safeParse(squadDocumentSchema, frame.json, { abortEarly: true });
  if (result.success) {
    return { document: result.output };
  }
  return { error: result.issues.some(isMemberLimitIssue) ? 'tooLarge' : 'invalid' };
}

/** Like decodeSquad, for text that is known to hold a readable code. Throws otherwise. */
export function parseSquadCode(text: string): SquadDocument {
  const result = decodeSquad(text);
  if ('error' in result) {
    throw new RangeError(`text must hold a readable squad code, received error "${result.error}"`);
  }
  return result.document;
}
