import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button, COMPACT_MAX_TEXT_SCALE, Text } from '../../design-system';
import {
  getBackupLinkCount,
  getUncoveredSlotCount,
  suggestBackups,
} from '../../engine/squad/depth';
import { useEditSquad } from '../../store/useSquad';
import type { Squad } from '../../types/squad';

interface DepthFooterProps {
  squad: Squad;
  /** Replaces Suggest backups when there is no backup to suggest. */
  fallbackAction: ReactElement;
}

export function DepthFooter({ squad, fallbackAction }: DepthFooterProps): ReactElement {
  const { t } = useTranslation();
  const editSquad = useEditSquad(squad.id);
  const newLinkCount = useMemo(
    () => getBackupLinkCount(suggestBackups(squad)) - getBackupLinkCount(squad),
    [squad],
  );

  function applySuggestion(): void {
    editSquad(suggestBackups);
    AccessibilityInfo.announceForAccessibility(
      t('wholeSquad.depth.suggested', { count: newLinkCount }),
    );
  }

  if (newLinkCount > 0) {
    return (
      <Button label={t('wholeSquad.depth.suggest')} icon="autoFill" onPress={applySuggestion} />
    );
  }
  return (
    <>
      {getUncoveredSlotCount(squad) > 0 && (
        <Text variant="caption" color="textSubtle" align="center" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {t('wholeSquad.depth.noSuggestion')}
        </Text>
      )}
      {fallbackAction}
    </>
  );
}
