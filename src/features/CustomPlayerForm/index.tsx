import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Screen, SPACING } from '../../design-system';
import type { CustomPlayerFields } from '../../engine/player/customPlayer';
import { getPlayerValue, toEuroCents } from '../../engine/transfer/convertMoney';
import { useFormatters } from '../../i18n/useFormatters';
import type { Kit } from '../../types/badge';
import { DiscardGuard } from '../Routing/DiscardGuard';
import { useGoBack } from '../Routing/useAppNavigation';
import type { PlayerFormValues } from './formValues';
import { KitNumberNotice, type Membership } from './KitNumberNotice';
import { PlayerFields } from './PlayerFields';
import { PlayerPreview } from './PlayerPreview';

interface CustomPlayerFormProps {
  header: ReactElement;
  defaultValues: CustomPlayerFields;
  /** The kit of the preview's shirt. */
  kit: Kit;
  /** Omitted for an edited player who is not in the squad from which the form was opened. */
  membership?: Membership;
  isBusy: boolean;
  /** Shown above the Save button. */
  failureMessage: string | undefined;
  /** Closes the screen without the discard confirmation. */
  isFinished: boolean;
  onSave: (fields: CustomPlayerFields) => void;
  onSaveAndAddAnother?: (fields: CustomPlayerFields) => void;
}

/** The screen for a new or an existing custom player. The children are additional buttons. */
export function CustomPlayerForm({
  header,
  defaultValues,
  kit,
  membership,
  isBusy,
  failureMessage,
  isFinished,
  onSave,
  onSaveAndAddAnother,
  children,
}: PropsWithChildren<CustomPlayerFormProps>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { displayCurrency, formatMoneyInput, parseMoneyInput } = useFormatters();
  const initialValue = getPlayerValue({ ...defaultValues, source: 'custom' }, displayCurrency);
  const form = useForm<PlayerFormValues>({
    defaultValues: {
      ...defaultValues,
      marketValueText: initialValue ? formatMoneyInput(initialValue) : '',
    },
  });
  const { isDirty, dirtyFields } = form.formState;

  function submitForm(saveFields: (fields: CustomPlayerFields) => void): void {
    void form.handleSubmit(({ marketValueText, ...fields }) => {
      const { money } = parseMoneyInput(marketValueText, displayCurrency.currencyCode);
      const marketValue = money && toEuroCents(money, displayCurrency.rates);
      saveFields(dirtyFields.marketValueText ? { ...fields, marketValue } : fields);
    })();
  }

  // An effect, so that DiscardGuard is disabled before the screen closes.
  useEffect(() => {
    if (isFinished) {
      goBack();
    }
  }, [isFinished, goBack]);

  const footer = (
    <>
      {membership && !isBusy && !isFinished && (
        <KitNumberNotice control={form.control} {...membership} />
      )}
      {failureMessage !== undefined && <Banner tone="error" title={failureMessage} />}
      <Button
        label={t('common.save')}
        icon="check"
        isBusy={isBusy || isFinished}
        onPress={() => submitForm(onSave)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable>
      <PlayerPreview control={form.control} kit={kit} />
      <PlayerFields form={form} />
      <View style={styles.actions}>
        {onSaveAndAddAnother && (
          <Button
            label={t('players.form.saveAndAddAnother')}
            icon="addPlayer"
            variant="secondary"
            isDisabled={isBusy || isFinished}
            onPress={() => submitForm(onSaveAndAddAnother)}
          />
        )}
        {children}
      </View>
      <DiscardGuard hasChanges={isDirty && !isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginTop: SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
