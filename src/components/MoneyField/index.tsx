import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../design-system';
import { describeMoneyError, getMoneyExample } from '../../i18n/transferTexts';
import { useFormatters } from '../../i18n/useFormatters';

interface MoneyFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The form value, which holds the text as typed. */
  name: FieldPathByValue<Values, string>;
  label: string;
  currencyCode: string;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** A validated form field for an optional amount. It has the full keyboard, for units such as m. */
export function MoneyField<Values extends FieldValues>({
  control,
  name,
  currencyCode,
  ...inputProps
}: MoneyFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function validateText(text: string): true | string {
    const { error } = formatters.parseMoneyInput(text, currencyCode);
    return error === null || describeMoneyError(error, t, formatters);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  const { ref, value, onChange } = field;
  return (
    <TextField
      {...inputProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      placeholder={t('transfers.money.example', { example: getMoneyExample(formatters) })}
      autoCapitalize="none"
      returnKeyType="done"
      // A typed amount takes focus again when it is refused, and is completed rather than replaced.
      selectTextOnFocus={!fieldState.isDirty}
      onChangeText={onChange}
    />
  );
}
