import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../../primitives/Text';
import { useTheme } from '../../themes/ThemeProvider';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StepperProps {
  label: string;
  /** A whole number from 0 to maxValue. */
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
}

/** Screen readers can adjust the value itself, as well as press the two buttons. */
export function Stepper({ label, value, maxValue, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const decreaseValue = (): void => onChange(Math.max(value - 1, 0));
  const increaseValue = (): void => onChange(Math.min(value + 1, maxValue));
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="bodyBold" style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.control,
          { backgroundColor: colors.panelMuted, borderColor: colors.outline },
        ]}
      >
        <IconButton
          icon="decrease"
          label={t('quota.stepper.decrease', { label })}
          isDisabled={value === 0}
          onPress={decreaseValue}
        />
        <View
          accessible
          // role="slider" does not set the adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={maxValue}
          aria-valuenow={value}
          // Without the text, the value is spoken as a percentage.
          aria-valuetext={String(value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'increment' ? increaseValue() : decreaseValue()
          }
          style={[styles.value, { backgroundColor: colors.panel, borderColor: colors.outline }]}
        >
          <Text variant="numeral" align="center">
            {value}
          </Text>
        </View>
        <IconButton
          icon="add"
          label={t('quota.stepper.increase', { label })}
          isDisabled={value === maxValue}
          onPress={increaseValue}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  control: { flexDirection: 'row', borderWidth: OUTLINE_WIDTH, borderRadius: RADII.md },
  value: {
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderStartWidth: OUTLINE_WIDTH,
    borderEndWidth: OUTLINE_WIDTH,
  },
});
