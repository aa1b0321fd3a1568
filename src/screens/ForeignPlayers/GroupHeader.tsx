import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, SPACING, Text } from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import { getCategoryName } from '../../i18n/quotaTexts';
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
  const { formatDate } = useFormatters();

  function getDetail(): string | undefined {
    if (group === 'youngForeign' && rule.youngThreshold !== null) {
      return t('quota.page.threshold', { date: formatDate(rule.youngThreshold) });
    }
    return group === 'foreign' && rule.foreignMax === null ? t('quota.limit.none') : undefined;
  }

  return (
    <View style={styles.header}>
      <SectionHeader
        title={
          group === 'uncounted'
            ? t('quota.page.group.uncounted', { total: memberCount })
            : joinDetails([getCategoryName(group, rule, t), memberCount])
        }
        detail={getDetail()}
      />
      {memberCount === 0 && <Text color="textSubtle">{t('quota.page.emptyGroup')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.md },
});
