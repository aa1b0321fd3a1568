import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  INK,
  Pressable,
  RADII,
  SPACING,
  Text,
  THIN_OUTLINE_WIDTH,
  useTheme,
} from '../../design-system';
import { joinSpokenDetails } from '../../engine/formatting/details';
import { useFormatters } from '../../i18n/useFormatters';
import type { Plan } from '../../types/billing';

interface PlanOptionProps {
  plan: Plan;
  savedFraction: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  plan,
  savedFraction,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const name = t(`pro.plan.${plan.id}.name`);
  const period = t(`pro.plan.${plan.id}.period`);
  const saving =
    savedFraction === null ? null : t('pro.saving', { percent: formatPercent(savedFraction) });

  return (
    <Pressable
      role="radio"
      label={joinSpokenDetails([name, plan.displayPrice, period, saving])}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Card
        fill={isSelected ? 'primaryTint' : 'panel'}
        isRaised={isSelected}
        contentStyle={[styles.option, !isSelected && { borderColor: colors.outlineMuted }]}
      >
        <Icon name={isSelected ? 'radioOn' : 'radioOff'} />
        <View style={styles.body}>
          <View style={styles.description}>
            <View style={styles.nameRow}>
              <Text variant="heading">{name}</Text>
              {saving !== null && (
                <View style={[styles.savingTag, { backgroundColor: colors.highlight }]}>
                  <Text variant="micro" color="onHighlight">
                    {saving}
                  </Text>
                </View>
              )}
            </View>
            <Text variant="caption" color="textSubtle">
              {period}
            </Text>
          </View>
          <Text variant="title" keepsCase>
            {plan.displayPrice}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  description: { flexShrink: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  savingTag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.hairline,
    borderWidth: THIN_OUTLINE_WIDTH,
    borderRadius: RADII.sm,
    borderColor: INK,
  },
});
