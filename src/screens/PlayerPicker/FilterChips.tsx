import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SelectableChip, SPACING, useIsKeyboardVisible } from '../../design-system';
import {
  hasActiveFilter,
  listFilterCategories,
  type PickerFilters,
} from '../../engine/search/pickerCriteria';
import type { PlanConstraints } from '../../engine/transfer/planConstraints';
import { getCategoryName } from '../../i18n/quotaTexts';
import { POSITIONS } from '../../types/player';
import type { ForeignRule } from '../../types/quota';

interface FilterChipsProps {
  filters: PickerFilters;
  rule: ForeignRule | null;
  constraints: PlanConstraints;
  onChange: (filters: PickerFilters) => void;
}

/** The quota category chips wrap, so that all of them are visible. */
export function FilterChips({
  filters,
  rule,
  constraints,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();

  function toggleFilter<Key extends keyof PickerFilters>(
    key: Key,
    value: PickerFilters[Key],
  ): void {
    onChange({ ...filters, [key]: filters[key] === value ? undefined : value });
  }

  const categoryChips =
    rule &&
    listFilterCategories(rule).map((category) => (
      <SelectableChip
        key={category}
        label={getCategoryName(category, rule, t)}
        isSelected={filters.category === category}
        onPress={() => toggleFilter('category', category)}
      />
    ));
  // With the keyboard open, a small phone needs the height of an unused second row for results.
  const { position: selectedPosition, isCustomOnly, isWithinBudget, fitsQuota } = filters;
  const isPositionRowHidden =
    isKeyboardVisible &&
    rule !== null &&
    !hasActiveFilter({ position: selectedPosition, isCustomOnly, isWithinBudget, fitsQuota });

  return (
    <View style={styles.rows}>
      {!isPositionRowHidden && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
        >
          <SelectableChip
            label={t('players.filters.all')}
            isSelected={!hasActiveFilter(filters)}
            onPress={() => onChange({})}
          />
          {constraints.maxValue !== null && (
            <SelectableChip
              label={t('transfers.filters.withinBudget')}
              isSelected={filters.isWithinBudget === true}
              onPress={() => toggleFilter('isWithinBudget', true)}
            />
          )}
          {constraints.categories !== null && (
            <SelectableChip
              label={t('transfers.filters.fitsQuota')}
              isSelected={filters.fitsQuota === true}
              onPress={() => toggleFilter('fitsQuota', true)}
            />
          )}
          {POSITIONS.map((position) => (
            <SelectableChip
              key={position}
              label={t(`common.position.${position}`)}
              accessibilityLabel={t(`common.positionName.${position}`)}
              isSelected={filters.position === position}
              onPress={() => toggleFilter('position', position)}
            />
          ))}
          <SelectableChip
            label={t('players.filters.custom')}
            isSelected={filters.isCustomOnly === true}
            onPress={() => toggleFilter('isCustomOnly', true)}
          />
        </ScrollView>
      )}
      <View style={[styles.row, styles.wrappingRow]}>{categoryChips}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: SPACING.xs },
  row: { columnGap: SPACING.tight, paddingHorizontal: SPACING.lg },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
});
