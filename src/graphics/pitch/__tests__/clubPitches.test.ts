import fc from 'fast-check';

import { buildClubSquad, getRealSnapshot } from '../../../../test/seedDatabase';
import { getPitchStyle, PITCH_STYLES } from '../../../data/pitchStyles';
import { suggestBackups } from '../../../engine/squad/depth';
import { getDisplayNames } from '../../../engine/squad/displayNames';
import { findMember } from '../../../engine/squad/selectors';
import { LANGUAGE_CODES, type LanguageCode } from '../../../types/settings';
import type { Squad } from '../../../types/squad';
import { fitPlayerMarker } from '../fitPlayerMarker';
import { fitShirtText } from '../fitShirtText';
import { layoutMarkers } from '../layoutMarkers';

/** The pitches in windows of 320 × 568 and 360 × 640. */
const EDITOR_AT_320 = { width: 292, height: 310 };
const EDITOR_AT_360 = { width: 332, height: 382 };
const COMPARE_AT_320 = { width: 284, height: 312 };
const COMPARE_AT_360 = { width: 324, height: 356 };

/** Each script that names have in server/data. */
const SCRIPT_LANGUAGES: LanguageCode[] = ['en', 'el', 'ru', 'uk', 'ar', 'ja', 'ko'];

const squads = getRealSnapshot().clubs.map(({ id }) => buildClubSquad(id));

function fitStarters(
  squad: Squad,
  view: { width: number; height: number; textScale?: number },
  languages: readonly LanguageCode[],
) {
  const layout = layoutMarkers({
    ...view,
    formation: squad,
    pitchStyle: getPitchStyle(squad.pitchStyleId),
    hasBackupLine: squad.slots.map(({ backupPlayerIds }) => backupPlayerIds.length > 0),
  });
  return languages.flatMap((language) => {
    const namesById = getDisplayNames(squad, language);
    return squad.slots.map(({ playerId, backupPlayerIds }, slotIndex) => {
      const marker = fitPlayerMarker({
        name: namesById[playerId],
        backup:
          backupPlayerIds.length === 0
            ? null
            : {
                name: namesById[backupPlayerIds[0]],
                hasStatusIcon: false,
                backupCount: backupPlayerIds.length,
              },
        maxShirtSize: layout.shirtSize,
        maxWidth: layout.slots[slotIndex].width,
        fontSize: layout.fontSize,
      });
      const numberText = String(findMember(squad, playerId).kitNumber);
      return {
        ...marker,
        numberFontSize: fitShirtText(numberText, 'numberOnPanel', marker.shirtSize),
      };
    });
  });
}

function listTruncatedNames(markers: ReturnType<typeof fitStarters>) {
  return markers
    .map(({ nameLabel }) => nameLabel.lines.join(' '))
    .filter((name) => name.includes('…'));
}

it('draws no text below 10 pt for any club, pitch style and phone from 320 × 568', () => {
  const pitchArbitrary = fc.record({
    squad: fc.constantFrom(...squads).map(suggestBackups),
    pitchStyleId: fc.constantFrom(...PITCH_STYLES.map(({ id }) => id)),
    language: fc.constantFrom(...LANGUAGE_CODES),
    view: fc.record({
      width: fc.integer({ min: 272, max: 572 }),
      height: fc.integer({ min: 260, max: 680 }),
      textScale: fc.constantFrom(0.8, 1, 2),
    }),
  });

  fc.assert(
    fc.property(pitchArbitrary, ({ squad, pitchStyleId, language, view }) => {
      const fontSizes = fitStarters({ ...squad, pitchStyleId }, view, [language]).flatMap(
        ({ nameLabel, backupLabel, numberFontSize }) => [
          nameLabel.nameFontSize,
          backupLabel?.nameFontSize ?? null,
          numberFontSize,
        ],
      );

      expect(fontSizes.filter((fontSize) => fontSize !== null && fontSize < 10)).toEqual([]);
    }),
    { seed: 1 },
  );
});

describe.each([
  { screen: 'the editor at 360 × 640', view: EDITOR_AT_360, languages: SCRIPT_LANGUAGES },
  {
    screen: 'Compare at 360 × 640',
    view: COMPARE_AT_360,
    languages: SCRIPT_LANGUAGES,
  },
  { screen: 'the editor at 320 × 568', view: EDITOR_AT_320, languages: ['en'] as const },
  {
    screen: 'Compare at 320 × 568',
    view: COMPARE_AT_320,
    languages: ['en'] as const,
  },
])('every club in $screen', ({ view, languages }) => {
  const markers = squads.flatMap((squad) => fitStarters(squad, view, languages));

  it("truncates no starter's name", () => {
    expect(listTruncatedNames(markers)).toEqual([]);
  });

  it('has a number on every shirt', () => {
    expect(markers.filter(({ numberFontSize }) => numberFontSize === null)).toEqual([]);
  });
});
