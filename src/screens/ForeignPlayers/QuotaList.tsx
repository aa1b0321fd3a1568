import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaCounters } from '../../components/QuotaCounters';
import { QuotaVerdict } from '../../components/QuotaVerdict';
import { Card, Icon, SPACING, Text, useTheme, type IconName } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { usePlayerDatabaseStore } from '../../store/StoreProvider';
import type { ForeignRule, QuotaSummary } from '../../types/quota';
import type { Squad } from '../../types/squad';
import { GroupHeader } from './GroupHeader';
import { createListItems } from './listItems';
import { MemberRow } from './MemberRow';

// By default FlashList would scroll after a player who moves to another group.
const WITHOUT_SCROLL_ANCHORING = { disabled: true };

interface QuotaListProps {
  squad: Squad;
  rule: ForeignRule;
  summary: QuotaSummary;
  onMemberPress: (playerId: string) => void;
}

export function QuotaList({ squad, rule, summary, onMemberPress }: QuotaListProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const season = usePlayerDatabaseStore((state) => state.dbMeta?.season);
  const items = useMemo(() => createListItems(squad, rule), [squad, rule]);
  return (
    <FlashList
      testID="quota-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <QuotaVerdict summary={summary} />
          <Card contentStyle={styles.counters}>
            <QuotaCounters summary={summary} />
          </Card>
          <View style={styles.notes}>
            <Note icon="info" text={t('quota.page.dualNationals')} />
            {season !== undefined && (
              <Note
                icon="database"
                text={t('quota.page.season', { season: isolateLeftToRight(season, direction) })}
              />
            )}
          </View>
        </View>
      }
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <GroupHeader group={item.group} memberCount={item.memberCount} rule={rule} />
        ) : (
          <MemberRow member={item.member} rule={rule} onPress={onMemberPress} />
        )
      }
    />
  );
}

function Note({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={14} color="textSubtle" />
      <Text variant="caption" color="textSubtle" style={styles.noteText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.md, paddingTop: SPACING.md },
  counters: { padding: SPACING.md },
  notes: { gap: SPACING.xxs },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  noteText: { flex: 1 },
});
