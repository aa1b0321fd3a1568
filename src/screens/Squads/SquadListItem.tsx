import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, SPACING, Text } from '../../design-system';
import type { SquadSummary } from '../../types/squad';
import { useFormatters } from '../../i18n/useFormatters';
import { useLoadedSquad } from '../../store/queries/useLoadedSquad';
import type { SquadAction, SquadActionHandler } from './squadActions';
import { SQUAD_CARD_MIN_HEIGHT, SquadCard } from './SquadCard';
import { SwipeActions } from './SwipeActions';

interface SquadListItemProps {
  summary: SquadSummary;
  isSwipedOpen: boolean;
  onSwipe: (squadId: string, isOpen: boolean) => void;
  onAction: SquadActionHandler;
}

export const SquadListItem = memo(function SquadListItem({
  summary,
  isSwipedOpen,
  onSwipe,
  onAction,
}: SquadListItemProps): ReactElement {
  const { t } = useTranslation();
  const { mustKeepCase } = useFormatters();
  const { squad, hasFailed, isUnreadable, retry } = useLoadedSquad(summary.id);

  function runAction(action: SquadAction): void {
    onAction(action, summary);
  }

  if (squad) {
    return (
      <SwipeActions
        isOpen={isSwipedOpen}
        onOpenChange={(isOpen) => onSwipe(summary.id, isOpen)}
        onAction={runAction}
      >
        <View style={styles.item}>
          <SquadCard squad={squad} onAction={runAction} />
        </View>
      </SwipeActions>
    );
  }
  if (isUnreadable) {
    return (
      <View style={styles.item}>
        <Banner
          tone="error"
          title={summary.name}
          message={t('squads.unreadable')}
          action={{ label: t('common.delete'), onPress: () => runAction('delete') }}
        />
      </View>
    );
  }
  return (
    <View style={styles.item}>
      {hasFailed ? (
        <Banner
          tone="error"
          title={summary.name}
          message={t('app.loadFailed.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <Card>
          <View aria-busy style={styles.placeholder}>
            <Text
              variant="title"
              color="textSubtle"
              keepsCase={mustKeepCase(summary.name)}
              numberOfLines={2}
            >
              {summary.name}
            </Text>
          </View>
        </Card>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  placeholder: { minHeight: SQUAD_CARD_MIN_HEIGHT, padding: SPACING.lg },
});
