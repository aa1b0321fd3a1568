import { createHash } from 'node:crypto';
import version1 from '../../../../test/fixtures/squad-code-v1.json';
import { normalizeSquad, receiveCode } from '../../../../test/squadCodes';
import { COMPRESSION_DICTIONARY } from '../compressionDictionary';

it('decodes a code of version 1', () => {
  expect(normalizeSquad(receiveCode(version1.code))).toMatchObject(version1.squad);
});

it('keeps the released compression dictionary', () => {
  expect(createHash('sha256').update(COMPRESSION_DICTIONARY).digest('hex')).toBe(
    '9d9ea3f8b0f9f3e1296da9820bf485547eeaa5e72cf2d08e8217f002c5a72e40',
  );
});
