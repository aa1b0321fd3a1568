import * as v from 'valibot';

import type { Squad } from '../../types/squad';
import { decodeFrame, encodeFrame, type SquadCodeError } from './codeFrame';
import {
  formatSquadDocument,
  MAX_MEMBER_COUNT,
  squadDocumentSchema,
  type SquadDocument,
} from './squadDocument';

export type DecodedSquad = { document: SquadDocument } | { error: SquadCodeError };

/** A squad of more than MAX_MEMBER_COUNT members gives a code that decodeSquad refuses. */
export function encodeSquad(squad: Squad): string {
  return encodeFrame(formatSquadDocument(squad));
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
