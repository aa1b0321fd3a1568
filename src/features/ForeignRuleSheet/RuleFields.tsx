import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Flag } from '../../components/Flag';
import {
  Button,
  FLAG_WIDTHS,
  MIN_TOUCH_SIZE,
  Pressable,
  SelectField,
  SPACING,
  Stepper,
  Text,
  useBlockTaps,
  useTheme,
} from '../../design-system';
import { joinSpokenDetails } from '../../engine/formatting/details';
import { getYoungThreshold } from '../../engine/quota/classifyMember';
import { findMatchingPreset, findNewerPreset } from '../../engine/quota/presets';
import { INITIAL_MAXIMUMS, RULE_MAXIMUMS, type RuleChanges } from '../../engine/quota/ruleEdits';
import { formatSeasons, getPresetName } from '../../i18n/quotaTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import type { CalendarDate } from '../../types/player';
import type { ForeignRule } from '../../types/quota';
import { DateField } from '../DateField';

const MIN_THRESHOLD = '1980-01-01';
const MAXIMUM_FIELDS = [
  { name: 'foreignMax', labelKey: 'quota.rule.foreignMax' },
  { name: 'youngForeignMax', labelKey: 'quota.rule.youngForeignMax' },
] as const;

interface RuleFieldsProps {
  rule: ForeignRule;
  onChange: (changes: RuleChanges) => void;
  onPresetPress: () => void;
  onHomeNationPress: () => void;
  /** Called when the inline date picker has opened below the last field. */
  onDatePickerExpanded: () => void;
}

/** The preset selector and the fields of a basic rule such as 10+4. */
export function RuleFields({
  rule,
  onChange,
  onPresetPress,
  onHomeNationPress,
  onDatePickerExpanded,
}: RuleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useTheme();
  const { getNationName } = useFormatters();
  const today = useToday();
  const blockTaps = useBlockTaps();
  // Infinity, so that the first layout is not treated as an expansion.
  const dateFieldHeightRef = useRef(Infinity);
  const preset = findMatchingPreset(rule);
  const newerPreset = findNewerPreset(rule);
  const youngThreshold = getYoungThreshold(rule);

  function handleDateFieldLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > dateFieldHeightRef.current) {
      onDatePickerExpanded();
    }
    dateFieldHeightRef.current = layout.height;
  }

  return (
    <>
      <SelectField
        label={t('quota.rule.presets')}
        value={preset ? getPresetName(preset, t, language) : t('quota.rule.custom')}
        onPress={onPresetPress}
      />
      {newerPreset && (
        <Button
          label={t('quota.rule.useSeason', { season: formatSeasons(newerPreset, language) })}
          icon="calendar"
          variant="secondary"
          onPress={() => {
            // The button unmounts, so a second tap would press the next field.
            blockTaps();
            onChange(newerPreset.values);
          }}
        />
      )}
      <SelectField
        label={t('quota.rule.homeNation')}
        value={getNationName(rule.homeNation)}
        leading={<Flag nationCode={rule.homeNation} width={FLAG_WIDTHS.md} />}
        onPress={onHomeNationPress}
      />
      {MAXIMUM_FIELDS.map(({ name, labelKey }) => {
        const max = rule[name];
        return max === null ? (
          <UnlimitedField
            key={name}
            label={t(labelKey)}
            onSetLimit={() => onChange({ [name]: INITIAL_MAXIMUMS[name] })}
          />
        ) : (
          <Stepper
            key={name}
            label={t(labelKey)}
            value={max}
            maxValue={RULE_MAXIMUMS[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        );
      })}
      {youngThreshold !== null && (
        <View onLayout={handleDateFieldLayout}>
          <DateField
            label={t('quota.rule.threshold')}
            value={youngThreshold}
            minimumDate={MIN_THRESHOLD}
            maximumDate={today}
            onChange={(date: CalendarDate) => onChange({ youngThreshold: date })}
          />
        </View>
      )}
    </>
  );
}

function UnlimitedField({
  label,
  onSetLimit,
}: {
  label: string;
  onSetLimit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      label={joinSpokenDetails([label, t('quota.limit.none'), t('quota.rule.setLimit')])}
      onPress={onSetLimit}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="bodyBold">{label}</Text>
        <Text variant="caption" color="textSubtle">
          {t('quota.limit.none')}
        </Text>
      </View>
      <Text variant="label" color="onPrimaryTint" align="end" style={styles.action}>
        {t('quota.rule.setLimit')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
  action: { maxWidth: '45%' },
});
