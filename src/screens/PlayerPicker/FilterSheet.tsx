import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  SectionHeader,
  SelectableChip,
  SPACING,
  Text,
} from '../../design-system';
import { DEFAULT_CRITERIA, type PickerCriteria } from '../../engine/search/pickerCriteria';
import { PLAYER_SORTS, type AgeRange } from '../../engine/search/playerQuery';
import { useFormatters } from '../../i18n/useFormatters';

const AGE_RANGES: readonly AgeRange[] = [
  { maxAge: 19 },
  { maxAge: 21 },
  { maxAge: 23 },
  { maxAge: 26 },
  { maxAge: 29 },
  { minAge: 30 },
];
const CENTS_PER_MILLION_EUROS = 100_000_000;
const MAX_VALUES = [1, 2, 5, 10, 20, 40, 70].map((millions) => millions * CENTS_PER_MILLION_EUROS);

/** Counts the options of the sheet that differ from their defaults. */
export function countSheetOptions({ filters, sort }: PickerCriteria): number {
  return [filters.age, filters.maxValue, sort !== DEFAULT_CRITERIA.sort].filter(Boolean).length;
}

interface OptionGroupProps<Option> {
  title: string;
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

function OptionGroup<Option>({
  title,
  options,
  selectedOption,
  getLabel,
  onSelect,
}: OptionGroupProps<Option>): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <SelectableChip
            key={getLabel(option)}
            role="radio"
            label={getLabel(option)}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </View>
  );
}

interface FilterSheetProps {
  isVisible: boolean;
  criteria: PickerCriteria;
  onChange: (changes: Partial<PickerCriteria>) => void;
  onClose: () => void;
}

/** Each choice applies at once. */
export function FilterSheet({
  isVisible,
  criteria,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { filters, sort } = criteria;

  function getAgeLabel(range: AgeRange | undefined): string {
    if (range === undefined) {
      return t('players.filters.any');
    }
    return range.maxAge === undefined
      ? t('players.filters.minAge', { age: range.minAge })
      : t('players.filters.maxAge', { age: range.maxAge });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('players.filters.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <OptionGroup
        title={t('players.sort.title')}
        options={PLAYER_SORTS}
        selectedOption={sort}
        getLabel={(option) => t(`players.sort.${option}`)}
        onSelect={(option) => onChange({ sort: option })}
      />
      <OptionGroup
        title={t('players.filters.age')}
        options={[undefined, ...AGE_RANGES]}
        selectedOption={filters.age}
        getLabel={getAgeLabel}
        onSelect={(age) => onChange({ filters: { ...filters, age } })}
      />
      <OptionGroup
        title={t('players.filters.maxValue')}
        options={[undefined, ...MAX_VALUES]}
        selectedOption={filters.maxValue}
        getLabel={(value) => (value === undefined ? t('players.filters.any') : formatMoney(value))}
        onSelect={(maxValue) => onChange({ filters: { ...filters, maxValue } })}
      />
      <Text variant="caption" color="textSubtle">
        {t('players.filters.unknownNote')}
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tight },
});
