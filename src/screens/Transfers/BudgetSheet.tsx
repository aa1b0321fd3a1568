import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../components/MoneyField';
import { BottomSheet, Button, Text } from '../../design-system';
import { setBudget } from '../../engine/transfer/transferEdits';
import { useSheetDiscardGuard } from '../../features/Transfers/useSheetDiscardGuard';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import type { Squad } from '../../types/squad';

interface BudgetSheetProps {
  squad: Squad;
  isVisible: boolean;
  onClose: () => void;
}

interface BudgetFormProps {
  squad: Squad;
  onDirtyChange: (isDirty: boolean) => void;
  onClose: () => void;
}

export function BudgetSheet({ squad, isVisible, onClose }: BudgetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { setIsDirty, requestClose, closeSheet, discardBanner } = useSheetDiscardGuard(onClose);
  return (
    <BottomSheet
      title={t('transfers.budget.title')}
      isVisible={isVisible}
      footer={discardBanner}
      onClose={requestClose}
    >
      <BudgetForm squad={squad} onDirtyChange={setIsDirty} onClose={closeSheet} />
    </BottomSheet>
  );
}

function BudgetForm({
  squad: { id, budget },
  onDirtyChange,
  onClose,
}: BudgetFormProps): ReactElement {
  const { t } = useTranslation();
  const { displayCurrency, formatMoneyInput, parseMoneyInput } = useFormatters();
  const editSquad = useEditSquad(id);
  const { currencyCode } = budget ?? displayCurrency;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { budget: budget ? formatMoneyInput(budget) : '' },
  });
  const { isDirty } = formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function saveBudget(): void {
    void handleSubmit((values) => {
      editSquad((latestSquad) =>
        setBudget(latestSquad, parseMoneyInput(values.budget, currencyCode).money),
      );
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
