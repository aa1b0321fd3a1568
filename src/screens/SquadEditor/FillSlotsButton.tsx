import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Icon,
  ICON_SIZES,
  MIN_TOUCH_SIZE,
  Pressable,
  SPACING,
  Text,
} from '../../design-system';
import { canFillEmptySlots, fillEmptySlots } from '../../engine/squad/fillEmptySlots';
import { useShowSquadToast } from '../../features/SquadToast/useShowSquadToast';
import { useEditSquad } from '../../store/useSquad';
import type { Squad } from '../../types/squad';
import { BENCH_HEADER_HEIGHT, BENCH_LIST_HEIGHT, PITCH_MARGIN } from './drag/boardGeometry';

/** Overlays the corner beside the goalkeeper, so that the pitch keeps its size when it appears. */
export function FillSlotsButton({ squad }: { squad: Squad }): ReactElement | null {
  const { t } = useTranslation();
  const editSquad = useEditSquad(squad.id);
  const showSquadToast = useShowSquadToast();

  if (!canFillEmptySlots(squad)) {
    return null;
  }

  function fillSlots(): void {
    const filledSlotCount =
      squad.benchPlayerIds.length - fillEmptySlots(squad).benchPlayerIds.length;
    editSquad(fillEmptySlots);
    showSquadToast(squad.id, t('editor.filledSlots', { count: filledSlotCount }));
  }

  return (
    <Pressable label={t('editor.fillEmptySlots')} onPress={fillSlots} style={styles.button}>
      <Card fill="highlight" contentStyle={styles.content}>
        <Icon name="autoFill" size={ICON_SIZES.md} color="onHighlight" />
        <Text variant="micro" color="onHighlight" maxScale={1} style={styles.label}>
          {t('editor.fillEmptySlots')}
        </Text>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    start: PITCH_MARGIN + SPACING.sm,
    bottom: BENCH_HEADER_HEIGHT + BENCH_LIST_HEIGHT + SPACING.sm,
    maxWidth: '32%',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.tight,
  },
  label: { flexShrink: 1 },
});
