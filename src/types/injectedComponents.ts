import type { HexColor } from './badge';
import type { CalendarDate } from './player';
import type { LanguageCode } from './settings';

/** Mounted while a date is being chosen: an inline spinner on iOS, a dialog on Android. */
export interface DatePickerProps {
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  locale: LanguageCode;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange: (date: CalendarDate) => void;
  /** Called when a dialog picker has closed. An inline picker never calls it. */
  onClose: () => void;
}

/** A childless top-to-bottom gradient that fills its parent. */
export interface GradientBackgroundProps {
  colors: readonly [HexColor, HexColor];
}
