import type { ReactElement } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoneyField } from '../../components/MoneyField';
import { SegmentedControl, SPACING, Text, TextField, useTheme } from '../../design-system';
import { parseCalendarDate } from '../../engine/formatting/calendarDate';
import { MIN_BIRTH_DATE } from '../../engine/player/customPlayer';
import { getDefaultShortName } from '../../engine/player/shortName';
import { useFormatters } from '../../i18n/useFormatters';
import { POSITIONS } from '../../types/player';
import { DateField } from '../DateField';
import { useToday } from '../../store/useToday';
import { NationField } from '../../components/NationField';
import { DomesticNationsField } from './DomesticNationsField';
import type { PlayerFormValues } from './formValues';
import { RolesField } from './RolesField';
import { useFieldRules } from './useFieldRules';

/** The date picker's initial date is this many years before today. */
const TYPICAL_PLAYER_AGE = 23;
// The short name and kit number fields share a row while both minimum widths fit.
const SHORT_NAME_MIN_WIDTH = 160;
const KIT_NUMBER_MIN_WIDTH = 100;

export function PlayerFields({ form }: { form: UseFormReturn<PlayerFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const rules = useFieldRules();
  const today = useToday();
  const { control, getValues, setValue } = form;
  const { currencyCode } = useFormatters().displayCurrency;
  const isGoalkeeper = useWatch({ control, name: 'position' }) === 'GK';

  /** Call it before the name field is updated. It preserves a user-edited short name. */
  function updateShortName(newName: string): void {
    const { name, shortName } = getValues();
    if (shortName === '' || shortName === getDefaultShortName(name)) {
      setValue('shortName', getDefaultShortName(newName), { shouldDirty: true });
    }
  }

  return (
    <>
      <Controller
        control={control}
        name="name"
        rules={rules.name}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('players.form.name')}
            value={field.value}
            error={fieldState.error?.message}
            autoCapitalize="words"
            returnKeyType="done"
            onChangeText={(name) => {
              updateShortName(name);
              field.onChange(name);
            }}
          />
        )}
      />
      <View style={styles.row}>
        <Controller
          control={control}
          name="shortName"
          rules={rules.shortName}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('players.form.shortName')}
              value={field.value}
              error={fieldState.error?.message}
              autoCapitalize="words"
              returnKeyType="done"
              onChangeText={field.onChange}
              style={[styles.shortName, { flexBasis: SHORT_NAME_MIN_WIDTH * textScale }]}
            />
          )}
        />
        <Controller
          control={control}
          name="kitNumber"
          rules={rules.kitNumber}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('players.form.kitNumber')}
              value={field.value}
              error={fieldState.error?.message}
              keyboardType="number-pad"
              returnKeyType="done"
              onChangeText={field.onChange}
              style={[styles.kitNumber, { flexBasis: KIT_NUMBER_MIN_WIDTH * textScale }]}
            />
          )}
        />
      </View>
      <MoneyField
        control={control}
        name="marketValueText"
        label={t('transfers.form.value', { currency: currencyCode })}
        currencyCode={currencyCode}
      />
      <Controller
        control={control}
        name="nationalityCode"
        rules={rules.nationalityCode}
        render={({ field, fieldState }) => (
          <NationField
            label={t('players.form.nationality')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="birthDate"
        rules={rules.birthDate}
        render={({ field, fieldState }) => (
          <DateField
            label={t('players.form.birthDate')}
            value={field.value}
            error={fieldState.error?.message}
            minimumDate={MIN_BIRTH_DATE}
            maximumDate={today}
            initialDate={`${parseCalendarDate(today).year - TYPICAL_PLAYER_AGE}-01-01`}
            isClearable
            onChange={field.onChange}
          />
        )}
      />
      <View style={styles.position}>
        <Text aria-hidden variant="caption" color="textSubtle">
          {t('players.form.position')}
        </Text>
        <Controller
          control={control}
          name="position"
          render={({ field }) => (
            <SegmentedControl
              label={t('players.form.position')}
              options={POSITIONS.map((position) => ({
                value: position,
                label: t(`common.position.${position}`),
                accessibilityLabel: t(`common.positionName.${position}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      {!isGoalkeeper && (
        <Controller
          control={control}
          name="roles"
          render={({ field }) => <RolesField value={field.value} onChange={field.onChange} />}
        />
      )}
      <Controller
        control={control}
        name="secondNationalityCode"
        render={({ field }) => (
          <NationField
            label={t('players.form.secondNationality')}
            value={field.value}
            onChange={field.onChange}
            removal={{
              label: t('players.form.removeSecondNationality'),
              onPress: () => field.onChange(null),
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="domesticNationCodes"
        render={({ field }) => (
          <DomesticNationsField value={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.md },
  shortName: { flexGrow: 2, flexShrink: 1 },
  kitNumber: { flexGrow: 1, flexShrink: 1 },
  position: { gap: SPACING.xs },
});
