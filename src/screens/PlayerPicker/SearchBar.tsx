import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  COMPACT_MAX_TEXT_SCALE,
  Icon,
  ICON_SIZES,
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  Pressable,
  RADII,
  SearchField,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import type { PickerCriteria } from '../../engine/search/pickerCriteria';
import { countSheetOptions, FilterSheet } from './FilterSheet';

interface SearchBarProps {
  criteria: PickerCriteria;
  onChange: (changes: Partial<PickerCriteria>) => void;
  onPasteLines: (text: string) => void;
}

/** The search field, and the button that opens FilterSheet. */
export function SearchBar({ criteria, onChange, onPasteLines }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const optionCount = countSheetOptions(criteria);
  const hasOptions = optionCount > 0;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          label={t('players.picker.search')}
          value={criteria.text}
          selectTextOnFocus
          onPasteLines={onPasteLines}
          onChangeText={(text) => onChange({ text })}
        />
      </View>
      <Pressable
        label={
          hasOptions
            ? t('players.filters.titleWithCount', { count: optionCount })
            : t('players.filters.title')
        }
        onPress={openSheet}
        style={[
          styles.button,
          {
            backgroundColor: hasOptions ? colors.primaryTint : colors.panel,
            borderColor: colors.outline,
          },
        ]}
      >
        <Icon name="filter" size={ICON_SIZES.lg} />
        {hasOptions && (
          <Text variant="numeral" maxScale={COMPACT_MAX_TEXT_SCALE}>
            {optionCount}
          </Text>
        )}
      </Pressable>
      <FilterSheet
        isVisible={isSheetVisible}
        criteria={criteria}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  field: { flex: 1, marginEnd: SPACING.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE + 2 * OUTLINE_WIDTH,
    paddingHorizontal: SPACING.sm,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
  },
});
