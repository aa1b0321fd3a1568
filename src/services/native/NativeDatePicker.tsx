import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalNoon } from '../../engine/formatting/calendarDate';
import type { DatePickerProps } from '../../types/injectedComponents';
import { consoleLogger } from '../logger';

/**
 * The pickers take and return instants. Local noon stays on its calendar date across clock changes.
 */
function getDateProps({
  value,
  minimumDate,
  maximumDate,
}: DatePickerProps): Record<'value' | 'minimumDate' | 'maximumDate', Date> {
  return {
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(minimumDate),
    maximumDate: toLocalNoon(maximumDate),
  };
}

/** Opens once per mount. The library's component would reopen the dialog on each render. */
function AndroidDateDialog(props: DatePickerProps): null {
  const closeDialog = useEffectEvent(() => props.onClose());
  const confirmDate = useEffectEvent((date: Date) => {
    props.onChange(toCalendarDate(date));
    props.onClose();
  });
  const getInitialDateProps = useEffectEvent(() => getDateProps(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDateProps(),
      mode: 'date',
      startOnYearSelection: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => closeDialog(),
      onError: (error) => {
        consoleLogger.logError('openDateDialog', error);
        closeDialog();
      },
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDateSpinner(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getDateProps(props)}
      mode="date"
      display="spinner"
      // Without the keywords, Thai shows Buddhist years and Arabic shows Arabic-Indic digits.
      locale={`${props.locale}@calendar=gregorian;numbers=latn`}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
    />
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDateDialog {...props} />
  ) : (
    <IosDateSpinner {...props} />
  );
}
