import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../components/MoneyField';
import { Button, SegmentedControl } from '../../design-system';
import { collapseWhitespace } from '../../engine/formatting/text';
import { useFormatters } from '../../i18n/useFormatters';
import {
  TRANSFER_KINDS,
  type TransferDirection,
  type TransferKind,
  type TransferTerms,
} from '../../types/transfer';
import { ClubField } from './ClubField';
import type { TransferFormValues } from './transferFormValues';

interface TransferFormProps {
  direction: TransferDirection;
  initialTerms: TransferTerms;
  onDirtyChange: (isDirty: boolean) => void;
  onSave: (terms: TransferTerms) => void;
  /** Set for the departure of a starter. */
  onSaveAndReplace?: (terms: TransferTerms) => void;
}

/** The kind, fee and other club of one transfer. A fee stays in the currency in which it was typed. */
export function TransferForm({
  direction,
  initialTerms,
  onDirtyChange,
  onSave,
  onSaveAndReplace,
}: TransferFormProps): ReactElement {
  const { t } = useTranslation();
  const { displayCurrency, formatMoneyInput, parseMoneyInput } = useFormatters();
  const { currencyCode } = initialTerms.fee ?? displayCurrency;
  const initialFeeText = initialTerms.fee ? formatMoneyInput(initialTerms.fee) : '';
  const { control, formState, getValues, handleSubmit, setValue } = useForm<TransferFormValues>({
    defaultValues: {
      kind: initialTerms.kind,
      fee: initialFeeText,
      clubName: initialTerms.clubName ?? '',
    },
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const kind = kindField.value;
  const { isDirty } = formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  /** A sale's fee must not become a loan fee unless the user typed it. */
  function changeKind(newKind: TransferKind): void {
    const feeText = getValues('fee');
    const isFeeTyped = feeText !== '' && feeText !== initialFeeText;
    if (!isFeeTyped) {
      setValue('fee', newKind === initialTerms.kind ? initialFeeText : '');
    }
    kindField.onChange(newKind);
  }

  function submitForm(saveTerms: (terms: TransferTerms) => void): void {
    void handleSubmit((values) =>
      saveTerms({
        kind: values.kind,
        fee: parseMoneyInput(values.fee, currencyCode).money,
        clubName: collapseWhitespace(values.clubName) || null,
      }),
    )();
  }

  return (
    <>
      <SegmentedControl
        label={t('transfers.kind.title')}
        options={TRANSFER_KINDS.map((value) => ({ value, label: t(`transfers.kind.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      {kind !== 'free' && (
        <MoneyField
          control={control}
          name="fee"
          label={t(kind === 'loan' ? 'transfers.form.loanFee' : 'transfers.form.fee', {
            currency: currencyCode,
          })}
          currencyCode={currencyCode}
        />
      )}
      <ClubField
        control={control}
        label={t(direction === 'in' ? 'transfers.form.fromClub' : 'transfers.form.toClub')}
      />
      {onSaveAndReplace && (
        <Button
          label={t('transfers.form.saveAndReplace')}
          onPress={() => submitForm(onSaveAndReplace)}
        />
      )}
      <Button
        label={t('common.save')}
        variant={onSaveAndReplace ? 'secondary' : 'primary'}
        onPress={() => submitForm(onSave)}
      />
    </>
  );
}
