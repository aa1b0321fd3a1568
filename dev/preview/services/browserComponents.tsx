import type { ReactElement } from 'react';

import type {
  DatePickerProps,
  GradientBackgroundProps,
} from '../../../src/types/injectedComponents';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({ target }) => {
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
      style={{ colorScheme, padding: 12, font: '18px Barlow-Medium' }}
    />
  );
}

export function BrowserGradientBackground({ colors }: GradientBackgroundProps): ReactElement {
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: `linear-gradient(${colors.join(', ')})`,
      }}
    />
  );
}
