import { buildPlayer } from '../../../../test/builders';
import {
  createCustomPlayer,
  getCustomPlayerFields,
  updateCustomPlayer,
  validateBirthDate,
  validateNationality,
  validatePlayerName,
  validateShortName,
} from '../customPlayer';
import { parseKitNumber, validateKitNumber } from '../kitNumber';
import { getDefaultShortName } from '../shortName';

it.each([
  ['Virgil van Dijk', 'van Dijk'],
  ['Alexis Mac Allister', 'Mac Allister'],
  ['Fabinho', 'Fabinho'],
  ['Micky van de Ven', 'van de Ven'],
  ['Ben White', 'White'],
  ['Vinícius Júnior', 'Vinícius Júnior'],
  [' Trent  Alexander-Arnold ', 'Alexander-Arnold'],
  ['Van Dijk', 'Van Dijk'],
  ['De Bruyne', 'De Bruyne'],
  ['محمد عبد الله', 'عبد الله'],
  ['عبد الله', 'عبد الله'],
  ['أحمد نور الدين', 'نور الدين'],
  ['سعود عبد الحميد', 'عبد الحميد'],
  ['عبد الله المعيوف', 'المعيوف'],
  ['Hamza Nasr Allah', 'Nasr Allah'],
  ['Son Heung-min', 'Son'],
  ['Heung-min Son', 'Son'],
  ['Park Ji Sung', 'Park Ji Sung'],
  ['Lee Dixon', 'Dixon'],
  ['Trent Alexander-arnold', 'Alexander-arnold'],
  ['久保 建英', '久保 建英'],
  ['Chris P', 'Chris P'],
  ['Trialist 2', 'Trialist 2'],
  ['Smith, John', 'Smith'],
  ['John Smith, Jr.', 'Smith Jr.'],
  [',', ','],
  ['', ''],
])('shortens "%s" to "%s"', (name, expectedShortName) => {
  expect(getDefaultShortName(name)).toBe(expectedShortName);
});

it.each([
  [' ', 'required'],
  ['a'.repeat(61), 'tooLong'],
  ['محمد صلاح', null],
])('validates the name "%s" as %s', (name, expectedError) => {
  expect(validatePlayerName(name)).toBe(expectedError);
});

it.each([
  ['', null],
  ['a'.repeat(25), 'tooLong'],
])('validates the short name "%s" as %s', (shortName, expectedError) => {
  expect(validateShortName(shortName)).toBe(expectedError);
});

it.each([
  [null, null],
  ['2026-07-01', null],
  ['2026-07-02', 'future'],
  ['2003-02-30', 'invalid'],
  ['1899-12-31', 'invalid'],
])('validates the birth date %s as %s', (birthDate, expectedError) => {
  expect(validateBirthDate(birthDate, '2026-07-01')).toBe(expectedError);
});

it('requires a known nationality', () => {
  expect(['TUR', ''].map(validateNationality)).toEqual([null, 'required']);
});

it.each([
  ['', null],
  ['0', null],
  ['٩٩', null],
  ['100', 'invalid'],
  ['-1', 'invalid'],
  ['7a', 'invalid'],
])('validates the kit number "%s" as %s', (text, expectedError) => {
  expect(validateKitNumber(text)).toBe(expectedError);
});

it('parses a blank kit number as none, not zero', () => {
  expect(parseKitNumber(' ')).toBeNull();
});

it('creates a custom player from a name alone', () => {
  const player = createCustomPlayer('id', {
    name: ' Virgil van Dijk ',
    shortName: '',
    birthDate: null,
    nationalityCode: 'NLD',
    secondNationalityCode: null,
    domesticNationCodes: [],
    position: 'DF',
    roles: [],
    marketValue: null,
    kitNumber: '',
  });

  expect(player).toMatchObject({
    source: 'custom',
    name: 'Virgil van Dijk',
    shortName: 'van Dijk',
    kitNumber: null,
  });
});

it('keeps the fields that the form does not show', () => {
  const player = buildPlayer({ source: 'custom', originalPlayerId: 'original', kitNumber: 0 });

  const updatedPlayer = updateCustomPlayer(player, {
    ...getCustomPlayerFields(player),
    shortName: 'Mo',
  });

  expect(updatedPlayer).toEqual({ ...player, shortName: 'Mo' });
});

it('drops the outfield roles of a player who becomes a goalkeeper', () => {
  const player = buildPlayer({ source: 'custom', roles: ['CM', 'AM'] });

  const { roles } = updateCustomPlayer(player, {
    ...getCustomPlayerFields(player),
    position: 'GK',
  });

  expect(roles).toEqual([]);
});

it('drops the local names of a copy whose name is edited', () => {
  const copy = buildPlayer({ source: 'custom', localNames: { ar: 'محمد صلاح' } });

  const updatedCopy = updateCustomPlayer(copy, {
    ...getCustomPlayerFields(copy),
    name: 'My Cousin',
  });

  expect(updatedCopy.localNames).toEqual({});
});
