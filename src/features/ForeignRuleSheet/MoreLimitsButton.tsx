import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  ICON_SIZES,
  MIN_TOUCH_SIZE,
  Pressable,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { joinDetails, joinSpokenDetails } from '../../engine/formatting/details';
import { describeRule } from '../../i18n/quotaTexts';
import type { ForeignRule } from '../../types/quota';

interface MoreLimitsButtonProps {
  rule: ForeignRule;
  onPress: () => void;
}

/** Opens MoreLimits, and lists the limits of that page that are active. */
export function MoreLimitsButton({ rule, onPress }: MoreLimitsButtonProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const hasStarterOrSquadMaximum = rule.startingForeignMax !== null || rule.squadMax !== null;
  const details = [
    hasStarterOrSquadMaximum && describeRule({ ...rule, foreignMax: null }, t, direction),
    rule.exemptNationCodes.length > 0 && t('quota.rule.exempt'),
    rule.isForeignMaxTradable && t('quota.rule.traded'),
  ];
  const detailText = joinDetails(details);
  return (
    <Pressable
      label={joinSpokenDetails([t('quota.rule.moreLimits'), ...details])}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="bodyBold">{t('quota.rule.moreLimits')}</Text>
        {detailText !== '' && (
          <Text variant="caption" color="textSubtle">
            {detailText}
          </Text>
        )}
      </View>
      <Icon name="forward" size={ICON_SIZES.lg} color="textSubtle" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
