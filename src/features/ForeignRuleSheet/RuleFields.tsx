import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Flag } from '../../components/Flag';
import { SelectField, SPACING, Stepper } from '../../design-system';
import { applyPreset } from '../../engine/quota/presets';
import { QUOTA_MAX, type RuleChanges } from '../../engine/quota/ruleEdits';
import { useFormatters } from '../../i18n/useFormatters';
import type { CalendarDate } from '../../types/player';
import type { ForeignRule } from '../../types/quota';
import { DateField } from '../DateField';
import { useToday } from '../../store/useToday';
import { PresetPicker } from './PresetPicker';

const MIN_THRESHOLD = '1980-01-01';

interface RuleFieldsProps {
  rule: ForeignRule;
  onChange: (changes: RuleChanges) => void;
  onHomeNationPress: () => void;
  /** Called when the inline date picker has opened below the last field. */
  onDatePickerExpanded: () => void;
}

export function RuleFields({
  rule,
  onChange,
  onHomeNationPress,
  onDatePickerExpanded,
}: RuleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getNationName } = useFormatters();
  const today = useToday();
  const dateFieldHeightRef = useRef(Infinity);

  function handleDateFieldLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > dateFieldHeightRef.current) {
      onDatePickerExpanded();
    }
    dateFieldHeightRef.current = layout.height;
  }

  return (
    <View style={styles.content}>
      <PresetPicker rule={rule} onSelect={(preset) => onChange(applyPreset(rule, preset))} />
      <SelectField
        label={t('quota.rule.homeNation')}
        value={getNationName(rule.homeNation)}
        leading={<Flag nationCode={rule.homeNation} width={27} />}
        onPress={onHomeNationPress}
      />
      <Stepper
        label={t('quota.rule.foreignMax')}
        value={rule.foreignMax}
        maxValue={QUOTA_MAX}
        onChange={(foreignMax) => onChange({ foreignMax })}
      />
      <Stepper
        label={t('quota.rule.youngForeignMax')}
        value={rule.youngForeignMax}
        maxValue={QUOTA_MAX}
        onChange={(youngForeignMax) => onChange({ youngForeignMax })}
      />
      {rule.youngThreshold !== null && (
        <View onLayout={handleDateFieldLayout}>
          <DateField
            label={t('quota.rule.threshold')}
            value={rule.youngThreshold}
            minimumDate={MIN_THRESHOLD}
            maximumDate={today}
            onChange={(youngThreshold: CalendarDate) => onChange({ youngThreshold })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
