import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, SPACING, Switch, useTheme } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { formatLimits } from '../../engine/quota/formatLimits';
import { findPresetForNation } from '../../engine/quota/presets';
import { useFormatters } from '../../i18n/useFormatters';
import type { NationCode } from '../../types/player';

interface HomeNationOfferProps {
  nationCode: NationCode;
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
}

export function HomeNationOffer({
  nationCode,
  isAccepted,
  onChange,
}: HomeNationOfferProps): ReactElement {
  const { t } = useTranslation();
  const { getNationName } = useFormatters();
  const { direction } = useTheme();
  const preset = findPresetForNation(nationCode);
  return (
    <Card fill="highlightTint" isRaised={false} contentStyle={styles.card}>
      <Switch
        label={t('autoFill.homeNation.change', { nation: getNationName(nationCode) })}
        description={
          preset
            ? t('autoFill.homeNation.appliesPreset', {
                league: preset.leagueName,
                limits: isolateLeftToRight(formatLimits(preset), direction),
              })
            : t('autoFill.homeNation.keepsLimits')
        }
        isOn={isAccepted}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
