import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getTextDirection } from '../../engine/formatting/bidi';
import type { ImageElement } from '../../graphics/image/imageElements';
import { getCanvas } from '../../graphics/image/imageMetrics';
import { layoutContent } from '../../graphics/image/layoutContent';
import { layoutFrame } from '../../graphics/image/layoutFrame';
import { mirrorElements } from '../../graphics/image/mirrorElements';
import { useFormatters } from '../../i18n/useFormatters';
import type { ImageFormat, ImageKind, ImageTexts } from '../../types/image';
import type { ContentContext } from './content/contentContext';
import { describeImage } from './content/describeImage';

export interface ImageSource extends Omit<ContentContext, 't' | 'formatters'> {
  kind: ImageKind;
  format: ImageFormat;
  /** A hidden text is empty. */
  texts: ImageTexts;
}

interface ImageElements {
  frameElements: readonly ImageElement[];
  contentElements: readonly ImageElement[];
  isMirrored: boolean;
}

/** contentElements keeps its identity while a typed title leaves the header's height unchanged. */
export function useImageElements(source: ImageSource): ImageElements {
  const { kind, format, texts, squad, baseSquad, options, today } = source;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isMirrored = getTextDirection(formatters.language) === 'rtl';
  const canvas = useMemo(() => getCanvas(format), [format]);
  const {
    content,
    tag = null,
    verdict = null,
  } = useMemo(
    () => describeImage(kind, { squad, baseSquad, options, today, t, formatters }),
    [kind, squad, baseSquad, options, today, t, formatters],
  );

  const frame = layoutFrame(
    {
      badge: squad.badge,
      title: formatters.mustKeepCase(texts.title)
        ? texts.title
        : formatters.toUpperCase(texts.title),
      subtitle: texts.subtitle,
      tag,
      verdict,
      wordmark: t('images.wordmark'),
    },
    canvas,
  );
  const { x, y, width, height } = frame.contentArea;
  const contentElements = useMemo(() => {
    const elements = layoutContent(content, { x, y, width, height }, canvas.aside);
    return isMirrored ? mirrorElements(elements, canvas.width) : elements;
  }, [content, x, y, width, height, canvas, isMirrored]);

  return {
    frameElements: isMirrored ? mirrorElements(frame.elements, canvas.width) : frame.elements,
    contentElements,
    isMirrored,
  };
}
