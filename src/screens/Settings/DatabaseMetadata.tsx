import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, SPACING, Text, useTheme } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { useFormatters } from '../../i18n/useFormatters';
import type { DbMeta } from '../../types/snapshot';
import { useFormatInstant } from './useFormatInstant';

export function DatabaseMetadata({ dbMeta }: { dbMeta: DbMeta }): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const { formatInteger, formatFileSize } = useFormatters();
  const formatInstant = useFormatInstant();
  return (
    <>
      <View style={styles.countTiles}>
        <CountTile
          label={t('settings.database.players')}
          value={formatInteger(dbMeta.playerCount)}
        />
        <CountTile
          label={t('settings.database.season')}
          value={isolateLeftToRight(dbMeta.season, direction)}
        />
      </View>
      <Divider />
      <View style={styles.rows}>
        <MetadataRow
          label={t('settings.database.downloaded')}
          value={formatInstant(dbMeta.downloadedAt)}
        />
        <MetadataRow label={t('settings.database.size')} value={formatFileSize(dbMeta.sizeBytes)} />
        <MetadataRow
          label={t('settings.database.version')}
          value={isolateLeftToRight(dbMeta.version, direction)}
        />
      </View>
    </>
  );
}

interface MetadataEntryProps {
  label: string;
  value: string;
}

function CountTile({ label, value }: MetadataEntryProps): ReactElement {
  return (
    <View accessible style={styles.countTile}>
      <Text variant="caption" color="textSubtle">
        {label}
      </Text>
      <Text variant="numeralLarge">{value}</Text>
    </View>
  );
}

function MetadataRow({ label, value }: MetadataEntryProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" color="textSubtle" style={styles.shrinkable}>
        {label}
      </Text>
      <Text variant="label" style={styles.shrinkable}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countTiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  countTile: { flexGrow: 1 },
  rows: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinkable: { flexShrink: 1 },
});
