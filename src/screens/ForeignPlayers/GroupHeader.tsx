import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, SPACING, Text } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import type { ForeignRule } from '../../types/quota';
import type { MemberGroup } from './listItems';

interface GroupHeaderProps {
  group: MemberGroup;
  memberCount: number;
  rule: ForeignRule;
}

export function GroupHeader({ group, memberCount, rule }: GroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getNationName } = useFormatters();

  function getDetail(): string | undefined {
    if (group === 'youngForeign' && rule.youngThreshold !== null) {
      return t('quota.page.threshold', { date: formatDate(rule.youngThreshold) });
    }
    return group === 'domestic' ? getNationName(rule.homeNation) : undefined;
  }

  return (
    <View style={styles.header}>
      <SectionHeader
        title={t(`quota.page.group.${group}`, { total: memberCount })}
        detail={getDetail()}
      />
      {memberCount === 0 && <Text color="textSubtle">{t('quota.page.emptyGroup')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.lg },
});
