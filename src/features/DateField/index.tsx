import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { IconButton, SelectField, SPACING, TextButton, useTheme } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../store/StoreProvider';
import type { CalendarDate } from '../../types/player';

type DateFieldProps = {
  label: string;
  value: CalendarDate | null;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  /** Where the picker opens while value is null. Defaults to maximumDate. */
  initialDate?: CalendarDate;
  error?: string;
} & (
  | { isClearable: true; onChange: (date: CalendarDate | null) => void }
  | { isClearable?: false; onChange: (date: CalendarDate) => void }
);

export function DateField(props: DateFieldProps): ReactElement {
  const { label, value, minimumDate, maximumDate, initialDate = maximumDate, error } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colorScheme, language } = useTheme();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shownDate = value ?? initialDate;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  // An inline picker reports only changes, so its initial date needs a confirmation.
  function confirmShownDate(): void {
    props.onChange(shownDate);
    setIsPickerOpen(false);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <SelectField
          label={label}
          value={value === null ? t('players.date.notSet') : formatDate(value)}
          isPlaceholder={value === null}
          error={error}
          icon="calendar"
          onPress={togglePicker}
          style={styles.field}
        />
        {props.isClearable && value !== null && (
          <IconButton
            icon="clear"
            label={t('players.date.clear')}
            color="textSubtle"
            onPress={() => {
              props.onChange(null);
              setIsPickerOpen(false);
            }}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          value={shownDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={language}
          colorScheme={colorScheme}
          accessibilityLabel={label}
          onChange={props.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {isPickerOpen && Platform.OS !== 'android' && (
        <TextButton label={t('players.date.confirm')} onPress={confirmShownDate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  field: { flex: 1 },
});
