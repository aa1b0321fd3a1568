import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SelectableChip, SPACING } from '../../design-system';
import { POSITIONS } from '../../types/player';
import type { ForeignRule } from '../../types/quota';
import { hasActiveFilter, type PickerFilters } from './pickerSearch';

function getCategoryOptions(rule: ForeignRule | null): NonNullable<PickerFilters['category']>[] {
  if (!rule) {
    return [];
  }
  return rule.youngForeignMax === 0 ? ['domestic'] : ['domestic', 'youngForeign'];
}

interface FilterChipsProps {
  filters: PickerFilters;
  rule: ForeignRule | null;
  onChange: (filters: PickerFilters) => void;
}

export function FilterChips({ filters, rule, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();

  function toggleFilter<Key extends keyof PickerFilters>(
    key: Key,
    value: PickerFilters[Key],
  ): void {
    onChange({ ...filters, [key]: filters[key] === value ? undefined : value });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <SelectableChip
        label={t('players.filters.all')}
        isSelected={!hasActiveFilter(filters)}
        onPress={() => onChange({})}
      />
      {POSITIONS.map((position) => (
        <SelectableChip
          key={position}
          label={t(`common.position.${position}`)}
          accessibilityLabel={t(`common.positionName.${position}`)}
          isSelected={filters.position === position}
          onPress={() => toggleFilter('position', position)}
        />
      ))}
      {getCategoryOptions(rule).map((category) => (
        <SelectableChip
          key={category}
          label={t(`common.countAs.${category}`)}
          isSelected={filters.category === category}
          onPress={() => toggleFilter('category', category)}
        />
      ))}
      <SelectableChip
        label={t('players.filters.custom')}
        isSelected={filters.isCustomOnly === true}
        onPress={() => toggleFilter('isCustomOnly', true)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.tight, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
