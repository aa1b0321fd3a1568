import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COMPACT_MAX_TEXT_SCALE,
  OptionTile,
  OUTLINE_WIDTH,
  RADII,
  SPACING,
  Text,
  useContentColumn,
} from '../../design-system';

interface ThumbnailGridProps<Id extends string> {
  label: string;
  options: readonly { id: Id; label: string }[];
  selectedId: string;
  /** The grid has as many columns as fit with tiles of at least this width. */
  minTileWidth: number;
  labelVariant: 'numeral' | 'label';
  onSelect: (id: Id) => void;
  renderThumbnail: (id: Id, size: { width: number; height: number }) => ReactNode;
}

const THUMBNAIL_ASPECT_RATIO = 0.84;
const TILE_GAP = SPACING.sm;
const TILE_INSET = SPACING.xs + OUTLINE_WIDTH;

/** A radio group of thumbnails that spans the content column between the screen margins. */
export function ThumbnailGrid<Id extends string>({
  label,
  options,
  selectedId,
  minTileWidth,
  labelVariant,
  onSelect,
  renderThumbnail,
}: ThumbnailGridProps<Id>): ReactElement {
  const widthWithGap = useContentColumn().width - 2 * SPACING.lg + TILE_GAP;
  const columnCount = Math.max(1, Math.floor(widthWithGap / (minTileWidth + TILE_GAP)));
  // Rounded down to half a point, so that a full row reaches the margin and never wraps.
  const tileWidth = Math.floor((2 * widthWithGap) / columnCount) / 2 - TILE_GAP;
  const width = Math.floor(tileWidth) - 2 * TILE_INSET;
  const size = { width, height: Math.round(width / THUMBNAIL_ASPECT_RATIO) };
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <OptionTile
          key={option.id}
          label={option.label}
          isSelected={option.id === selectedId}
          onPress={() => onSelect(option.id)}
          style={[styles.tile, { width: tileWidth }]}
        >
          <View style={styles.thumbnail}>{renderThumbnail(option.id, size)}</View>
          <Text
            variant={labelVariant}
            align="center"
            maxScale={labelVariant === 'numeral' ? 1 : COMPACT_MAX_TEXT_SCALE}
            style={styles.label}
          >
            {option.label}
          </Text>
        </OptionTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: { justifyContent: 'flex-start' },
  thumbnail: { borderRadius: RADII.sm, overflow: 'hidden' },
  label: { alignSelf: 'stretch' },
});
