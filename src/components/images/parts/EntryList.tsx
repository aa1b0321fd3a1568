import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../design-system';
import { formatListDetail, type ImageEntry } from '../../../graphics/image/imageEntry';
import { MIN_NAME_FONT_SIZE } from '../../../graphics/image/imageMetrics';
import type { ImageTheme } from '../../../graphics/image/imageTheme';
import { estimateEntryWidth, LIST, type ListLayout } from '../../../graphics/image/layoutLists';
import { CaptainIcon } from '../../CaptainIcon';
import { Flag } from '../../Flag';
import { GraphicText } from '../../Graphic/GraphicText';
import { StatusIcon } from '../../StatusIcon';
import { FittedLabel } from './FittedLabel';

export type ListColors = Pick<ImageTheme, 'textColor' | 'subtleTextColor' | 'accentColor'>;

interface EntryListProps {
  layout: ListLayout;
  colors: ListColors;
}

/** Renders the rows as siblings, so that the parent decides their spacing. */
export function EntryList({ layout, colors }: EntryListProps): ReactElement[] {
  const { t } = useTranslation();
  const { rows, columnWidth, hiddenCount } = layout;
  return rows.map((cells, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {cells.map(({ entry, columnSpan }) => (
        <EntryCell key={entry.id} entry={entry} width={columnSpan * columnWidth} colors={colors} />
      ))}
      {hiddenCount > 0 && rowIndex === rows.length - 1 && (
        <FittedLabel
          text={t('images.moreCount', { count: hiddenCount })}
          font="display"
          fontSize={LIST.nameFontSize}
          maxWidth={columnWidth}
          color={colors.accentColor}
        />
      )}
    </View>
  ));
}

interface EntryCellProps {
  entry: ImageEntry;
  width: number;
  colors: ListColors;
}

function EntryCell({ entry, width, colors }: EntryCellProps): ReactElement {
  const fitsAtFullSize = estimateEntryWidth(entry, LIST.nameFontSize) <= width;
  const nameFontSize = fitsAtFullSize ? LIST.nameFontSize : MIN_NAME_FONT_SIZE;
  return (
    <View style={[styles.cell, { width }]}>
      <View style={styles.number}>
        <GraphicText font="heading" fontSize={LIST.nameFontSize} color={colors.accentColor}>
          {entry.kitNumber ?? '–'}
        </GraphicText>
      </View>
      {entry.flagCode !== null && <Flag nationCode={entry.flagCode} width={LIST.flagWidth} />}
      <View style={styles.name}>
        <GraphicText font="heading" fontSize={nameFontSize} color={colors.textColor}>
          {entry.name}
        </GraphicText>
      </View>
      {entry.details.length > 0 && (
        <View style={styles.detail}>
          <GraphicText font="heading" fontSize={LIST.detailFontSize} color={colors.subtleTextColor}>
            {formatListDetail(entry)}
          </GraphicText>
        </View>
      )}
      {entry.isCaptain && <CaptainIcon size={LIST.statusSize} />}
      <StatusIcon status={entry.status} size={LIST.statusSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: LIST.rowHeight },
  cell: { flexDirection: 'row', alignItems: 'center', gap: LIST.gap },
  number: { width: LIST.numberWidth },
  name: { flexShrink: 1 },
  // Puts the smaller text on the name's baseline.
  detail: { marginTop: SPACING.hairline },
});
