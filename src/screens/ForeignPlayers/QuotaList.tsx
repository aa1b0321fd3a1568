import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flag } from '../../components/Flag';
import { QuotaCard } from '../../components/QuotaCard';
import { FLAG_WIDTHS, SPACING, Text, useTheme } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { joinDetails } from '../../engine/formatting/details';
import { findMatchingPreset } from '../../engine/quota/presets';
import { getPresetName } from '../../i18n/quotaTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { usePlayerDatabaseStore } from '../../store/StoreProvider';
import type { QuotaSummary } from '../../types/quota';
import type { Squad } from '../../types/squad';
import { GroupHeader } from './GroupHeader';
import { createListItems } from './listItems';
import { MemberRow } from './MemberRow';
import { UnknownNationalityBanner } from './UnknownNationalityBanner';
import { useMemberAction } from './useMemberAction';

// By default FlashList would scroll to keep a row visible when it moves to another group.
const WITHOUT_SCROLL_ANCHORING = { disabled: true };

interface QuotaListProps {
  squad: Squad;
  summary: QuotaSummary;
  onMemberPress: (playerId: string) => void;
}

export function QuotaList({ squad, summary, onMemberPress }: QuotaListProps): ReactElement {
  const { t } = useTranslation();
  const { direction, language } = useTheme();
  const season = usePlayerDatabaseStore((state) => state.dbMeta?.season);
  const { getNationName } = useFormatters();
  const handleMemberAction = useMemberAction(squad.id);
  const { rule } = summary;
  const preset = findMatchingPreset(rule);
  return (
    <FlashList
      testID="quota-list"
      data={createListItems(squad, summary)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
      // The list also captures the taps in UnknownNationalityBanner's sheet, which has a search field.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <QuotaCard summary={summary} />
          <UnknownNationalityBanner squad={squad} homeNation={rule.homeNation} />
          <View style={styles.ruleLine}>
            <Flag nationCode={rule.homeNation} width={FLAG_WIDTHS.sm} />
            <Text variant="caption" color="textSubtle" style={styles.ruleText}>
              {joinDetails([
                t('quota.limit.homeNation', { nation: getNationName(rule.homeNation) }),
                preset ? getPresetName(preset, t, language) : t('quota.rule.custom'),
              ])}
            </Text>
          </View>
        </View>
      }
      ListFooterComponent={
        season === undefined ? null : (
          <Text variant="caption" color="textSubtle" style={styles.footer}>
            {t('quota.page.season', { season: isolateLeftToRight(season, direction) })}
          </Text>
        )
      }
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <GroupHeader group={item.group} memberCount={item.memberCount} rule={rule} />
        ) : (
          <MemberRow
            member={item.member}
            rule={rule}
            action={item.action}
            isLimitedStarter={item.isLimitedStarter}
            onPress={onMemberPress}
            onAction={handleMemberAction}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.md, paddingTop: SPACING.md },
  ruleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  ruleText: { flex: 1 },
  footer: { paddingTop: SPACING.md },
});
