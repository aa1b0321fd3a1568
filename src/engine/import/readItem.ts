import { findNationForRegion } from '../../data/nations';
import type { NationCode } from '../../types/player';
import type { EntryDetails } from '../../types/teamList';
import { isCalendarDate } from '../formatting/calendarDate';
import { createLetterPattern } from '../formatting/createLetterPattern';
import { splitWords } from '../formatting/text';
import { validatePlayerName } from '../player/customPlayer';
import { parseKitNumber } from '../player/kitNumber';
import { findMarker, findSection, isShortName, readLabel, readLabelOrInitial } from './readLabel';

/** The text between two separators. name is empty when the item holds only details. */
export interface ListItem {
  name: string;
  details: Partial<EntryDetails>;
}

const MAX_NAME_WORD_COUNT = 7;
/** "Edwin van der Sar" has two. Mixed-case text with more is classified as a sentence. */
const MAX_LOWER_CASE_WORD_COUNT = 2;

const BRACKETED_NOTE = /[([【]([^()[\]【】]*)[)\]】]/g;
const DATE_PATTERN = /\d{4}-\d\d-\d\d/;
const COUNTRY_FLAG = /[\u{1f1e6}-\u{1f1ff}]{2}/u;
const SUBDIVISION_FLAG = /\u{1f3f4}([\u{e0061}-\u{e007a}]{5})/u;
const NON_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N}'’ʼ.·・=-]+/gu;
const OUTER_PUNCTUATION = createLetterPattern(
  String.raw`^[-.·・= ]+|[-·・= ]+$|(\p{L}{3})\.+$`,
  'g',
);
const LEADING_NUMBER = /^(?:no?\.?|nr\.?|nº)? ?(\d{1,3})(?!\d)[-. ]*(?:[番번号] ?)?/i;
const TRAILING_NUMBER = /(?:^|(\D))(\d\d?)$/;
const TITLE_WORD = /^(?:XI|FC|[Tt]eam|TEAM|[Ss]quad|SQUAD|[Ll]ine-?up|LINE-?UP)$/;
/** An email address, a hashtag, a question or a time. */
const NON_NAME_TEXT = createLetterPattern(
  String.raw`\w@\w|#[A-Za-z]{2}|\p{L}[?؟]|\d:\d\d|\d ?[ap]m\b`,
);
const NAME_WITH_OPTIONAL_NUMBER = createLetterPattern(String.raw`^[^\d]*\p{L}[^\d]*\d{0,2}$`);

/** A code in capitals, which a space, a hyphen or a digit separates from the name. */
const LEADING_CODE = /^([A-ZА-Я]{2,3})(?:[ -]+|(?=[\d\u3040-\ud7a3])|$)/;
const TRAILING_CODE = / ([A-ZА-Я]{2,3})$/;

function readNote(note: string): Partial<EntryDetails> {
  const kitNumber = parseKitNumber(note.replace('#', ''));
  return {
    ...(kitNumber !== null && { kitNumber }),
    ...(findSection(note) === 'substitutes' && { isSubstitute: true }),
    ...(findMarker(note) === 'captainInitial' ? { isCaptain: true } : readLabelOrInitial(note)),
  };
}

/** A flag emoji spells its region in the 26 code points that start at firstCodePoint. */
function decodeLetters(text: string, firstCodePoint: number): string {
  const toLetter = (character: string): string =>
    String.fromCharCode((character.codePointAt(0) ?? 0) - firstCodePoint + 'A'.charCodeAt(0));
  return Array.from(text, toLetter).join('');
}

function findFlagNation(text: string): NationCode | undefined {
  const country = decodeLetters(COUNTRY_FLAG.exec(text)?.[0] ?? '', 0x1f1e6);
  const subdivision = decodeLetters(SUBDIVISION_FLAG.exec(text)?.[1] ?? '', 0xe0061);
  return findNationForRegion(country || subdivision.replace('GB', 'GB-'));
}

/** "DEL PIERO" keeps DEL: in a name written in capitals, only LWB, RWB and codes of two letters count. */
function extractAbbreviation({ name, details }: ListItem): ListItem {
  for (const pattern of [LEADING_CODE, TRAILING_CODE]) {
    const code = pattern.exec(name)?.[1] ?? '';
    const remainingName = name.replace(pattern, '');
    const isPartOfName =
      code.length > 2 && !code.endsWith('WB') && /^[A-ZА-Я]{2}\S*(?: |$)/.test(remainingName);
    const label = isPartOfName ? null : readLabel(code);
    if (label) {
      return { name: remainingName, details: { ...details, ...label } };
    }
  }
  return { name, details };
}

function extractKitNumber({ name, details }: ListItem): ListItem {
  const leadingMatch = LEADING_NUMBER.exec(name);
  const digits = leadingMatch?.[1] ?? TRAILING_NUMBER.exec(name)?.[2];
  if (digits === undefined) {
    return { name, details };
  }
  return {
    name: leadingMatch ? name.slice(leadingMatch[0].length) : name.slice(0, -digits.length),
    details: { ...details, kitNumber: parseKitNumber(digits) },
  };
}

function trimPunctuation({ name, details }: ListItem): ListItem {
  return { name: name.replace(OUTER_PUNCTUATION, '$1'), details };
}

function isPlausibleName(name: string): boolean {
  const words = splitWords(name);
  const lowerCaseCount = words.filter((word) => /^\p{Ll}/u.test(word)).length;
  const isSentence = lowerCaseCount > MAX_LOWER_CASE_WORD_COUNT && lowerCaseCount < words.length;
  const isTitle = words.some((word) => findMarker(word) === 'versus' || TITLE_WORD.test(word));
  const isChat = findMarker(name) === 'chat' || findMarker(words[0] ?? '') === 'chat';
  return (
    validatePlayerName(name) === null &&
    words.length <= MAX_NAME_WORD_COUNT &&
    NAME_WITH_OPTIONAL_NUMBER.test(name) &&
    !isSentence &&
    !isTitle &&
    !isChat
  );
}

/** Returns null when the text holds something other than a name and its details. */
export function readItem(text: string): ListItem | null {
  if (NON_NAME_TEXT.test(text)) {
    return null;
  }
  const birthDate = DATE_PATTERN.exec(text)?.[0] ?? '';
  const nationalityCode = findFlagNation(text);
  const notes = [...text.matchAll(BRACKETED_NOTE)].flatMap(([, note = '']) => note.split(/[,/&]/));
  const details = notes.reduce<Partial<EntryDetails>>(
    (noteDetails, note) => ({ ...noteDetails, ...readNote(note) }),
    {
      ...(isCalendarDate(birthDate) && { birthDate }),
      ...(nationalityCode !== undefined && { nationalityCode }),
    },
  );
  const name = text
    .replace(BRACKETED_NOTE, ' ')
    .replace(DATE_PATTERN, ' ')
    .replace(NON_NAME_CHARACTERS, ' ');
  const item = [extractAbbreviation, extractKitNumber, extractAbbreviation].reduce(
    (previousItem, extractDetail) => trimPunctuation(extractDetail(previousItem)),
    trimPunctuation({ name, details }),
  );
  const labelDetails = isShortName(item.name) ? null : readLabel(item.name);
  if (labelDetails || item.name === '') {
    return { name: '', details: { ...item.details, ...labelDetails } };
  }
  return isPlausibleName(item.name) ? item : null;
}
