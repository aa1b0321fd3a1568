import { buildPlayer } from '../../../../test/builders';
import { getLocalClubName, getLocalName, getLocalShortName } from '../localNames';

const player = buildPlayer({
  name: 'Salem Al-Dawsari',
  shortName: 'Al-Dawsari',
  localNames: { ar: 'سالم الدوسري', ko: '살렘 알다우사리' },
  localShortNames: { ar: 'الدوسري' },
  clubName: 'Al-Hilal',
  clubLocalNames: { ar: 'الهلال' },
});

it.each([
  ['the name', getLocalName, 'سالم الدوسري'],
  ['the short name', getLocalShortName, 'الدوسري'],
  ['the club name', getLocalClubName, 'الهلال'],
])('returns %s in the language', (_description, getText, expectedText) => {
  expect(getText(player, 'ar')).toBe(expectedText);
});

it.each([
  ['name', getLocalName, 'Salem Al-Dawsari'],
  ['short name', getLocalShortName, 'Al-Dawsari'],
  ['club name', getLocalClubName, 'Al-Hilal'],
])('returns the default %s when the language has none', (_description, getText, expectedText) => {
  expect(getText(player, 'de')).toBe(expectedText);
});

it('uses the full local name when the language has no short one', () => {
  expect(getLocalShortName(player, 'ko')).toBe('살렘 알다우사리');
});
