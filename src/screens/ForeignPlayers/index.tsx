import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuotaCard } from '../../components/QuotaCard';
import { BottomSheet, Button, EmptyState, IconButton, Screen } from '../../design-system';
import { getQuotaSummary } from '../../engine/quota/quotaSummary';
import { getMemberCount } from '../../engine/squad/selectors';
import { findMemberOrCopy } from '../../engine/squad/findMemberOrCopy';
import { ForeignRuleSheet } from '../../features/ForeignRuleSheet';
import { RuleOffState } from '../../features/ForeignRuleSheet/RuleOffState';
import { useEnableRule } from '../../features/ForeignRuleSheet/useEnableRule';
import { MemberControls } from '../../features/PlayerSheets/MemberControls';
import { useGoBack, type ScreenProps } from '../../features/Routing/useAppNavigation';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { useFormatters } from '../../i18n/useFormatters';
import { useSquad } from '../../store/useSquad';
import { QuotaList } from './QuotaList';

export function ForeignPlayersScreen({
  route,
  navigation,
}: ScreenProps<'ForeignPlayers'>): ReactElement {
  const { squadId } = route.params;
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const goBack = useGoBack();
  const squad = useSquad(squadId);
  const enableRule = useEnableRule(squadId);
  const [isRuleSheetOpen, setIsRuleSheetOpen] = useState(false);
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
  const summary = getQuotaSummary(squad);
  const hasMembers = getMemberCount(squad) > 0;
  const selectedPlayer = findMemberOrCopy(squad, selectedPlayerId)?.player;
  const closeMemberSheet = (): void => setSelectedPlayerId(null);

  function renderContent(): ReactElement {
    if (!summary) {
      return (
        <RuleOffState>
          <Button label={t('quota.page.enable')} onPress={enableRule} />
        </RuleOffState>
      );
    }
    if (!hasMembers) {
      return (
        <EmptyState
          icon="players"
          title={t('quota.page.emptyTitle')}
          message={t('quota.page.emptyMessage')}
        >
          <Button label={t('quota.page.backToPitch')} onPress={goBack} />
        </EmptyState>
      );
    }
    return <QuotaList squad={squad} summary={summary} onMemberPress={setSelectedPlayerId} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('quota.page.title')}
          trailing={
            <IconButton
              icon="rule"
              label={t('quota.rule.title')}
              onPress={() => setIsRuleSheetOpen(true)}
            />
          }
        />
      }
      footer={
        summary &&
        hasMembers && (
          <Button
            icon="share"
            label={t('common.share')}
            onPress={() => navigation.navigate('ImageComposer', { squadId, kind: 'foreign' })}
          />
        )
      }
    >
      {renderContent()}
      <ForeignRuleSheet
        squadId={squadId}
        isVisible={isRuleSheetOpen}
        onClose={() => setIsRuleSheetOpen(false)}
      />
      <BottomSheet
        keepsTitleCase
        isVisible={selectedPlayer !== undefined}
        title={selectedPlayer ? getName(selectedPlayer) : ''}
        onClose={closeMemberSheet}
        footer={
          <>
            {summary && <QuotaCard summary={summary} isCompact />}
            <Button label={t('common.done')} onPress={closeMemberSheet} />
          </>
        }
      >
        {selectedPlayer && <MemberControls squadId={squadId} playerId={selectedPlayer.id} />}
      </BottomSheet>
    </Screen>
  );
}
