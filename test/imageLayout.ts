import { describeImage } from '../src/components/images/content/describeImage';
import { getDefaultTexts } from '../src/components/images/content/getDefaultTexts';
import { IMAGE_FORMAT_SIZES } from '../src/data/imageFormats';
import { compareSquads } from '../src/engine/squad/compareSquads';
import { getDisplayNames } from '../src/engine/squad/displayNames';
import { getImagePrefs } from '../src/engine/squad/imagePrefs';
import { getCountedMembers, getMembers } from '../src/engine/squad/selectors';
import type { ImageElement, Rect, TextSpan } from '../src/graphics/image/imageElements';
import { getCanvas, getInnerSize, PIXELS_PER_POINT } from '../src/graphics/image/imageMetrics';
import { layoutContent } from '../src/graphics/image/layoutContent';
import { layoutFrame } from '../src/graphics/image/layoutFrame';
import { getSpansWidth, PLATE_INSET } from '../src/graphics/image/spans';
import { createFormatters } from '../src/i18n/createFormatters';
import { createI18n } from '../src/i18n/createI18n';
import type { ImageFormat, ImageKind } from '../src/types/image';
import type { LanguageCode } from '../src/types/settings';
import type { Squad, SquadMember } from '../src/types/squad';

const TODAY = '2026-01-15';
const MIN_NAME_SIZES_PX = { list: 22, pitch: 26 };
const TOLERANCE = 0.01;

export interface ImageCase {
  squad: Squad;
  baseSquad?: Squad;
  kind?: ImageKind;
  format?: ImageFormat;
  language?: LanguageCode;
}

const localizations = new Map();

function getLocalization(language: LanguageCode) {
  if (!localizations.has(language)) {
    localizations.set(language, {
      t: createI18n(language).t,
      formatters: createFormatters({ language, units: 'metric', currency: 'EUR', rates: [] }),
    });
  }
  return localizations.get(language);
}

/** Lays out an image with the squad's preferences and the default texts, from left to right. */
export function layoutImage({
  squad,
  baseSquad = squad,
  kind = 'squad',
  format = 'post',
  language = 'en',
}: ImageCase): ImageElement[] {
  const { t, formatters } = getLocalization(language);
  const options = getImagePrefs(squad, kind);
  const context = { squad, baseSquad, options, today: TODAY, t, formatters };
  const { content, tag = null, verdict = null } = describeImage(kind, context);
  const { title, subtitle } = getDefaultTexts(kind, squad, baseSquad, t, formatters);
  const canvas = getCanvas(format);
  const { elements, contentArea } = layoutFrame(
    {
      badge: squad.badge,
      title: formatters.toUpperCase(title),
      subtitle,
      tag,
      verdict,
      wordmark: t('images.wordmark'),
    },
    canvas,
  );
  return [...elements, ...layoutContent(content, contentArea, canvas.aside)];
}

export function findPitch(elements: ImageElement[]) {
  return elements.find((element) => element.type === 'pitch');
}

export function flattenElements(elements: readonly ImageElement[]): ImageElement[] {
  return elements.flatMap((element) =>
    'children' in element ? [element, ...flattenElements(element.children)] : element,
  );
}

function getTextSpans(element: ImageElement): TextSpan[] {
  return element.type === 'line'
    ? element.spans
        .map((span) => (span.type === 'tag' ? span.label : span))
        .filter((span) => span.type === 'text')
    : [];
}

/** Returns the texts of each line, joined by spaces. */
export function getLineTexts(elements: readonly ImageElement[]): string[] {
  return flattenElements(elements)
    .map((element) =>
      getTextSpans(element)
        .map(({ text }) => text)
        .join(' ')
        .trim(),
    )
    .filter((text) => text !== '');
}

function getNameSpans(elements: readonly ImageElement[]): TextSpan[] {
  return flattenElements(elements)
    .flatMap(getTextSpans)
    .filter(({ playerId }) => playerId !== undefined);
}

function listExpectedNames({
  squad,
  baseSquad = squad,
  kind = 'squad',
  language = 'en',
}: ImageCase) {
  const { getName } = getLocalization(language).formatters;
  const toShortNames = (members: SquadMember[], sourceSquad: Squad) => {
    const names = getDisplayNames(sourceSquad, language);
    return members.map(({ player }) => ({ id: player.id, name: names[player.id] }));
  };
  const toFullName = ({ player }: SquadMember) => ({ id: player.id, name: getName(player) });
  switch (kind) {
    case 'squad':
    case 'depthChart':
      return toShortNames(getMembers(squad), squad);
    case 'squadList':
      return getMembers(squad).map(toFullName);
    case 'foreign':
      return toShortNames(getCountedMembers(squad), squad);
    case 'transfers':
      return getMembers(squad)
        .filter(({ transfer }) => transfer)
        .map(toFullName);
    case 'comparison': {
      const { ins, outs } = compareSquads(baseSquad, squad, TODAY);
      return [...toShortNames(ins, squad), ...toShortNames(outs, baseSquad)];
    }
  }
}

function findOmittedNames(elements: ImageElement[], imageCase: ImageCase): string[] {
  const spans = getNameSpans(elements);
  const removeSpaces = (text: string) => text.replace(/ /g, '');
  return listExpectedNames(imageCase)
    .filter(({ id, name }) => {
      const lines = spans.filter(({ playerId }) => playerId === id).map(({ text }) => text);
      return !removeSpaces(lines.join('')).includes(removeSpaces(name));
    })
    .map(({ name }) => `omitted: ${name}`);
}

function findSmallNames(elements: ImageElement[]): string[] {
  return elements.flatMap((element) => {
    const minSizePx = MIN_NAME_SIZES_PX[element.type === 'pitch' ? 'pitch' : 'list'];
    return getNameSpans([element])
      .filter(({ fontSize }) => fontSize * PIXELS_PER_POINT < minSizePx)
      .map(({ text }) => `too small: ${text}`);
  });
}

function getOverlap(first: Rect, second: Rect) {
  const getLength = (axis: 'x' | 'y', side: 'width' | 'height') =>
    Math.min(first[axis] + first[side], second[axis] + second[side]) -
    Math.max(first[axis], second[axis]);
  return { width: getLength('x', 'width'), height: getLength('y', 'height') };
}

function isOverflowing(element: ImageElement): boolean {
  if (element.type !== 'line') {
    return false;
  }
  const width = getSpansWidth(element.spans) + (element.plateColor ? 2 * PLATE_INSET : 0);
  return (
    width > element.rect.width + TOLERANCE ||
    getTextSpans(element).some(({ fontSize }) => fontSize > element.rect.height)
  );
}

function findGeometryFaults(elements: readonly ImageElement[], bounds: Rect): string[] {
  const getLabel = (element: ImageElement) => getLineTexts([element])[0] ?? element.type;
  const foreground = elements.filter(({ type }) => type !== 'fill');
  return foreground.flatMap((element, index) => {
    const { rect } = element;
    const boundsOverlap = getOverlap(rect, bounds);
    const isInside =
      boundsOverlap.width > rect.width - TOLERANCE &&
      boundsOverlap.height > rect.height - TOLERANCE;
    const overlappingElements = foreground.slice(index + 1).filter((other) => {
      const { width, height } = getOverlap(rect, other.rect);
      return width > TOLERANCE && height > TOLERANCE;
    });
    return [
      ...(isInside ? [] : [`outside its parent: ${getLabel(element)}`]),
      ...(isOverflowing(element) ? [`overflows its line: ${getLabel(element)}`] : []),
      ...overlappingElements.map((other) => `overlap: ${getLabel(element)} and ${getLabel(other)}`),
      ...('children' in element
        ? findGeometryFaults(element.children, { x: 0, y: 0, ...getInnerSize(rect) })
        : []),
    ];
  });
}

/** Lists omitted names, names below the minimum size, and elements that overlap or overflow. */
export function findImageFaults(imageCase: ImageCase): string[] {
  const { squad, kind = 'squad', format = 'post', language = 'en' } = imageCase;
  const elements = layoutImage(imageCase);
  const { width, height } = getCanvas(format);
  const inset = IMAGE_FORMAT_SIZES[format].insetPx / PIXELS_PER_POINT;
  return [
    ...findOmittedNames(elements, imageCase),
    ...findSmallNames(elements),
    ...findGeometryFaults(elements, { x: 0, y: inset, width, height: height - 2 * inset }),
  ].map((fault) => `${squad.name}, ${kind}, ${format}, ${language}: ${fault}`);
}
