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
      <View style={styles.figures}>
        <Figure label={t('settings.database.players')} value={formatInteger(dbMeta.playerCount)} />
        <Figure
          label={t('settings.database.season')}
          value={isolateLeftToRight(dbMeta.season, direction)}
        />
      </View>
      <Divider />
      <View style={styles.facts}>
        <Fact
          label={t('settings.database.downloaded')}
          value={formatInstant(dbMeta.downloadedAt)}
        />
        <Fact label={t('settings.database.size')} value={formatFileSize(dbMeta.sizeBytes)} />
        <Fact
          label={t('settings.database.version')}
          value={isolateLeftToRight(dbMeta.version, direction)}
        />
      </View>
    </>
  );
}

interface FactProps {
  label: string;
  value: string;
}

function Figure({ label, value }: FactProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="textSubtle">
        {label}
      </Text>
      <Text variant="numeralLarge">{value}</Text>
    </View>
  );
}

function Fact({ label, value }: FactProps): ReactElement {
  return (
    <View accessible style={styles.fact}>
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
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
  facts: { gap: SPACING.xs },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinkable: { flexShrink: 1 },
});
