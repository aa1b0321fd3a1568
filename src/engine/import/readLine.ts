import type { EntryDetails } from '../../types/teamList';
import { createLetterPattern } from '../formatting/createLetterPattern';
import { collapseWhitespace, splitWords } from '../formatting/text';
import { readItem, type ListItem } from './readItem';
import { findSection, isShortName, readLabel } from './readLabel';
import { separateNames } from './separateNames';

export interface SourcedItem extends ListItem {
  sourceText: string;
}

/** The state that a heading sets for the following lines. */
export interface Section {
  details: Partial<EntryDetails>;
  /** The lines that contain no players: the one line below "Coach", or every line below "Out". */
  excludedScope: 'line' | 'section' | null;
}

export interface LineContent {
  /** Semicolons separate the groups, which in a line-up are the lines of a formation. */
  groups: SourcedItem[][];
  unparsedTexts: string[];
  /** The section of the next line. */
  section: Section;
}

export const FIRST_SECTION: Section = { details: {}, excludedScope: null };

const EXCLUDED_SCOPES = {
  starters: null,
  substitutes: null,
  staff: 'line',
  absentees: 'section',
} as const;

function matchOutsideBrackets(pattern: RegExp): RegExp {
  return new RegExp(`(?:${pattern.source})(?![^()]{0,60}\\))`, pattern.flags);
}

const GROUP_SEPARATOR = matchOutsideBrackets(/[;؛]/);
const ITEM_SEPARATOR = matchOutsideBrackets(/[,،、|/\t•]| [·&+] | {3,}| (?=\d\d?\. ?\p{L})/u);
/** A dash or an emoji separates two names, or a name from its details. Flags are details. */
const PART_SEPARATOR = matchOutsideBrackets(
  / -+ |[–—]|:(?!\d\d|\/)|(?![\u{1f1e6}-\u{1f1ff}\u{1f3f4}№])\p{So}/u,
);
/** A position before the first name applies to the whole line, as in "DF Itakura, Ito". */
const LEADING_POSITION = /^\s*(?:DF|MF|FW)(?![A-Za-z])/;
const URL_PATTERN = /https?:|www\./;
const DASH_LABEL_PREFIX = /^([^:,;]+?) [-–—] (.*)$/;
const LABEL_PREFIX = /^([^:,;]+):(?!\d\d|\/)(.*)$/;
const LABEL_SEPARATOR = createLetterPattern(String.raw`[.;。] *(?=\p{L}[^.,;:\d]{1,24}:)`);
const ANY_LETTER = createLetterPattern(String.raw`\p{L}`);

/** "Raya, Saliba. Subs: Kepa" becomes two lines. */
export function splitAtLabels(line: string): string[] {
  return line.split(LABEL_SEPARATOR).reduce<string[]>((lines, part) => {
    const label = part.split(':')[0] ?? '';
    const previousLine = lines[lines.length - 1];
    return previousLine === undefined || findSection(label) || readLabel(label)
      ? [...lines, part]
      : [...lines.slice(0, -1), `${previousLine}. ${part}`];
  }, []);
}

function readHeading(text: string, section: Section): Section | null {
  const kind = findSection(text);
  if (kind) {
    return {
      details: { isSubstitute: kind === 'substitutes' },
      excludedScope: EXCLUDED_SCOPES[kind],
    };
  }
  const details = readLabel(text.replace(/[^\p{L}\p{M} ]/gu, ' '));
  const { isSubstitute = false } = section.details;
  return details && { details: { isSubstitute, ...details }, excludedScope: null };
}

/** Merges each item with an empty name into the previous item, or else into the next. */
function attachDetails(items: readonly SourcedItem[]): SourcedItem[] {
  const mergedItems: SourcedItem[] = [];
  for (const item of items) {
    const previousItem = mergedItems[mergedItems.length - 1];
    if (!previousItem || (previousItem.name !== '' && item.name !== '')) {
      mergedItems.push(item);
    } else {
      mergedItems[mergedItems.length - 1] = {
        name: previousItem.name || item.name,
        details: { ...item.details, ...previousItem.details },
        sourceText: `${previousItem.sourceText} ${item.sourceText}`.trim(),
      };
    }
  }
  return mergedItems;
}

function readNames(text: string, details: Partial<EntryDetails>): Omit<LineContent, 'section'> {
  const unparsedTexts: string[] = [];

  function readParts(itemText: string): SourcedItem[] {
    const parts = itemText.split(PART_SEPARATOR);
    const items = parts.flatMap((part) => {
      const item = readItem(part);
      return item ? { ...item, sourceText: collapseWhitespace(part) } : [];
    });
    if (items.length < parts.length) {
      unparsedTexts.push(collapseWhitespace(itemText));
      return [];
    }
    return attachDetails(items);
  }

  const groups = separateNames(text)
    .split(GROUP_SEPARATOR)
    .map((groupText) => {
      const itemTexts = groupText.split(ITEM_SEPARATOR);
      const items = attachDetails(itemTexts.flatMap(readParts));
      const namelessItem = items.find(({ name, sourceText }) => name === '' && sourceText !== '');
      if (namelessItem) {
        unparsedTexts.push(namelessItem.sourceText);
      }
      return items
        .filter(({ name }) => name !== '')
        .map((item) => ({ ...item, details: { ...details, ...item.details } }));
    });
  return { groups, unparsedTexts };
}

/** Reads the label of "Subs: Kepa, Lewis-Skelly". It may have other words, as "Arsenal subs" has. */
function readLabeledLine(label: string, text: string, section: Section): LineContent | null {
  const heading = [label, ...splitWords(label).filter(findSection)]
    .map((candidate) => readHeading(candidate, section))
    .find(Boolean);
  if (heading?.excludedScope) {
    return { groups: [], unparsedTexts: [collapseWhitespace(`${label}:${text}`)], section };
  }
  if (heading) {
    // A position applies to its own line, and a section label to all following lines.
    const isPosition = readLabel(label) !== null;
    return { ...readNames(text, heading.details), section: isPosition ? section : heading };
  }
  // In "Dave: GK" the label is the name.
  if (text.trim() !== '' && readItem(text)?.name === '') {
    return null;
  }
  const { groups, unparsedTexts } = readNames(text, section.details);
  return { groups, unparsedTexts: [collapseWhitespace(label), ...unparsedTexts], section };
}

/** Reads a line that is not a row of a table. */
export function readLine(line: string, section: Section): LineContent {
  if (URL_PATTERN.test(line)) {
    return { groups: [], unparsedTexts: [collapseWhitespace(line)], section };
  }
  const heading = isShortName(line) && !findSection(line) ? null : readHeading(line, section);
  if (heading) {
    return { groups: [], unparsedTexts: [], section: heading };
  }
  const dashMatch = DASH_LABEL_PREFIX.exec(line);
  const hasDashLabel = dashMatch !== null && readHeading(dashMatch[1] ?? '', section) !== null;
  const [, label, text = ''] = (hasDashLabel ? dashMatch : LABEL_PREFIX.exec(line)) ?? [];
  const labeledLine =
    label !== undefined && ANY_LETTER.test(label) ? readLabeledLine(label, text, section) : null;
  if (labeledLine) {
    return labeledLine;
  }
  if (section.excludedScope) {
    const nextSection = section.excludedScope === 'line' ? FIRST_SECTION : section;
    return { groups: [], unparsedTexts: [collapseWhitespace(line)], section: nextSection };
  }
  const lineDetails = readLabel(LEADING_POSITION.exec(line)?.[0] ?? '');
  return { ...readNames(line, { ...section.details, ...lineDetails }), section };
}
