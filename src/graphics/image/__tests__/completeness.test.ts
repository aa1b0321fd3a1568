import fc from 'fast-check';

import { buildRule } from '../../../../test/builders';
import { findImageFaults, type ImageCase } from '../../../../test/imageLayout';
import {
  addTransfers,
  applyImagePrefs,
  buildFortyPlayerSquad,
  buildLongNameSquad,
  buildMergedSquad,
  buildNationalSquad,
  linkAllBackups,
} from '../../../../test/scenes/exportSquads';
import { buildClubSquad, getRealSnapshot } from '../../../../test/seedDatabase';
import { FORMATIONS } from '../../../data/formations';
import { getImageFormats } from '../../../data/imageFormats';
import { PITCH_STYLES } from '../../../data/pitchStyles';
import { changeFormation } from '../../../engine/formation/changeFormation';
import { moveSlot } from '../../../engine/formation/moveSlot';
import { linkBackup } from '../../../engine/squad/backupEdits';
import { setMemberStatus } from '../../../engine/squad/memberEdits';
import { getMemberCount } from '../../../engine/squad/selectors';
import { IMAGE_KINDS, type ImageKind } from '../../../types/image';
import { LANGUAGE_CODES, type LanguageCode } from '../../../types/settings';
import type { Squad } from '../../../types/squad';

/** Checks every club in every language, instead of a sample. */
const IS_EXHAUSTIVE = process.env.ALL_IMAGES === '1';
const WIDEST_LANGUAGES: LanguageCode[] = ['en', 'de', 'ar', 'ru', 'ja'];
const HARD_CASE_LANGUAGES = IS_EXHAUSTIVE ? LANGUAGE_CODES : WIDEST_LANGUAGES;
const RUN_OPTIONS = { seed: 1, numRuns: IS_EXHAUSTIVE ? 1000 : 30 };

const { clubs } = getRealSnapshot();

function findFaultsInAllFormats(kind: ImageKind, imageCase: ImageCase) {
  return getImageFormats(kind).flatMap((format) => findImageFaults({ ...imageCase, kind, format }));
}

function findFaultsInAllImages(imageCase: ImageCase) {
  return IMAGE_KINDS.flatMap((kind) => findFaultsInAllFormats(kind, imageCase));
}

function buildClubSquadWithRule(clubIndex: number): Squad {
  const { id, name, countryCode } = clubs[clubIndex % clubs.length];
  const squad = buildClubSquad(id, { name });
  return { ...squad, foreignRule: squad.foreignRule ?? buildRule({ homeNation: countryCode }) };
}

/** The club with backups, five departures and up to five signings, compared with the next club. */
function buildClubCase(clubIndex: number): ImageCase {
  const clubSquad = buildClubSquadWithRule(clubIndex);
  const baseSquad = buildClubSquadWithRule(clubIndex + 1);
  const inCount = Math.min(5, 40 - getMemberCount(clubSquad));
  return { squad: addTransfers(linkAllBackups(clubSquad), baseSquad, inCount, 5), baseSquad };
}

function listClubCases(): [number, readonly LanguageCode[]][] {
  const clubIndex = fc.nat(clubs.length - 1);
  return IS_EXHAUSTIVE
    ? clubs.map((_, index) => [index, LANGUAGE_CODES])
    : fc
        .sample(clubIndex, { seed: 1, numRuns: LANGUAGE_CODES.length })
        .map((index, languageIndex) => [index, [LANGUAGE_CODES[languageIndex]]]);
}

describe('every image names everyone, legibly and without overlap', () => {
  it.each(listClubCases())('for the real club at index %i in %j', (clubIndex, languages) => {
    const imageCase = buildClubCase(clubIndex);

    const faults = languages.flatMap((language) =>
      findFaultsInAllImages({ ...imageCase, language }),
    );

    expect(faults).toEqual([]);
  });

  describe.each(HARD_CASE_LANGUAGES)('in %s', (language) => {
    it('for 40 players with every detail on', () => {
      const squad = applyImagePrefs(linkAllBackups(buildFortyPlayerSquad()), {
        showAges: true,
        showPositions: true,
        showFlags: true,
      });

      expect(findFaultsInAllImages({ squad, language })).toEqual([]);
    });

    it('for 40 players with both uncounted statuses', () => {
      const fullSquad = buildFortyPlayerSquad();
      const [outgoingId, outOfSquadId] = fullSquad.benchPlayerIds;
      const squad = setMemberStatus(
        setMemberStatus(fullSquad, outgoingId, 'outgoing'),
        outOfSquadId,
        'outOfSquad',
      );

      expect(findFaultsInAllImages({ squad, language })).toEqual([]);
    });

    it('for long names in a back five', () => {
      expect(findFaultsInAllImages({ squad: buildLongNameSquad(), language })).toEqual([]);
    });

    it.each(['fenerbahce', 'al-ittihad'])('for %s with five moves each way', (clubId) => {
      const squad = addTransfers(buildClubSquad(clubId), buildClubSquad('arsenal'), 5, 5);

      expect(findFaultsInAllImages({ squad, language })).toEqual([]);
    });

    it('for a national team', () => {
      const squad = buildNationalSquad();

      expect(findFaultsInAllFormats('squadList', { squad, language })).toEqual([]);
    });

    it.each([1, 2, 3, 4])('for %i moves', (count) => {
      const squad = addTransfers(
        buildClubSquad('liverpool'),
        buildClubSquad('al-ittihad'),
        count,
        0,
      );

      expect(findFaultsInAllFormats('transfers', { squad, language })).toEqual([]);
    });

    it('for 24 moves', () => {
      const squad = addTransfers(
        buildClubSquad('liverpool'),
        buildClubSquad('real-madrid'),
        12,
        12,
      );

      expect(findFaultsInAllImages({ squad, language })).toEqual([]);
    });

    it('for 30 players against 30', () => {
      const squad = buildMergedSquad(['galatasaray', 'napoli'], 30);
      const baseSquad = buildMergedSquad(['al-ittihad', 'arsenal'], 30);

      expect(findImageFaults({ squad, baseSquad, kind: 'comparison', language })).toEqual([]);
    });
  });

  it('for 29 backups of one slot', () => {
    const fullSquad = buildFortyPlayerSquad();
    const squad = fullSquad.benchPlayerIds.reduce(
      (result, id) => linkBackup(result, id, 5),
      fullSquad,
    );

    expect(findImageFaults({ squad, kind: 'depthChart' })).toEqual([]);
  });

  it('for any formation, pitch style and freely placed slots', () => {
    const coordinate = fc.nat(100).map((percent) => percent / 100);
    const move = fc.record({ slotIndex: fc.nat(10), x: coordinate, y: coordinate });
    const parameters = fc.record({
      clubIndex: fc.nat(clubs.length - 1),
      formation: fc.constantFrom(...FORMATIONS),
      pitchStyle: fc.constantFrom(...PITCH_STYLES),
      language: fc.constantFrom(...LANGUAGE_CODES),
      moves: fc.array(move, { maxLength: 12 }),
    });

    fc.assert(
      fc.property(parameters, ({ clubIndex, formation, pitchStyle, language, moves }) => {
        const movedSquad = moves.reduce(
          (result, { slotIndex, ...position }) =>
            moveSlot(result, slotIndex % result.slots.length, position),
          changeFormation(buildClubSquadWithRule(clubIndex), formation.id),
        );
        const squad = { ...linkAllBackups(movedSquad), pitchStyleId: pitchStyle.id };

        expect(findFaultsInAllImages({ squad, language })).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });
});
