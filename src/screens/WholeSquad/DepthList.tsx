import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner, SPACING } from '../../design-system';
import { getUncoveredSlotCount } from '../../engine/squad/depth';
import { SlotBackupsSheet } from '../../features/PlayerSheets/SlotBackupsSheet';
import type { Squad } from '../../types/squad';
import { DepthCard } from './DepthCard';

/** Every slot with its starter and its backups in order. */
export function DepthList({ squad }: { squad: Squad }): ReactElement {
  const { t } = useTranslation();
  const [editedSlotIndex, setEditedSlotIndex] = useState<number | null>(null);
  const uncoveredCount = getUncoveredSlotCount(squad);
  return (
    <>
      <ScrollView testID="depth-list" contentContainerStyle={styles.list}>
        {uncoveredCount === 0 ? (
          <Banner tone="success" title={t('wholeSquad.depth.allCovered')} />
        ) : (
          <Banner
            tone="notice"
            title={t('wholeSquad.depth.uncoveredCount', { count: uncoveredCount })}
          />
        )}
        {squad.slots.map((slot, slotIndex) => (
          <DepthCard
            key={slot.id}
            squad={squad}
            slotIndex={slotIndex}
            onPress={() => setEditedSlotIndex(slotIndex)}
          />
        ))}
      </ScrollView>
      <SlotBackupsSheet
        squad={squad}
        slotIndex={editedSlotIndex}
        onClose={() => setEditedSlotIndex(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
