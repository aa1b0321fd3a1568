import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../components/MoneyField';
import { BottomSheet, Button, Text } from '../../design-system';
import { setBudget } from '../../engine/transfer/transferEdits';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import type { Squad } from '../../types/squad';

interface BudgetFormProps {
  squad: Squad;
  onClose: () => void;
}

export function BudgetSheet({
  squad,
  isVisible,
  onClose,
}: BudgetFormProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('transfers.budget.title')} isVisible={isVisible} onClose={onClose}>
      <BudgetForm squad={squad} onClose={onClose} />
    </BottomSheet>
  );
}

function BudgetForm({ squad: { id, budget }, onClose }: BudgetFormProps): ReactElement {
  const { t } = useTranslation();
  const { displayCurrency, formatMoneyInput, parseMoneyInput } = useFormatters();
  const editSquad = useEditSquad(id);
  const { currencyCode } = budget ?? displayCurrency;
  const { control, handleSubmit } = useForm({
    defaultValues: { budget: budget ? formatMoneyInput(budget) : '' },
  });

  function saveBudget(): void {
    void handleSubmit((values) => {
      editSquad((latest) => setBudget(latest, parseMoneyInput(values.budget, currencyCode).money));
      onClose();
    })();
  }

  return (
    <>
      <MoneyField
        control={control}
        name="budget"
        label={t('transfers.form.budget', { currency: currencyCode })}
        currencyCode={currencyCode}
        autoFocus
        onSubmitEditing={saveBudget}
      />
      <Text variant="caption" color="textSubtle">
        {t('transfers.budget.hint')}
      </Text>
      <Button label={t('common.save')} onPress={saveBudget} />
    </>
  );
}
