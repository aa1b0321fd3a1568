import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flag } from '../../components/Flag';
import { RULE_PRESETS, type RulePreset } from '../../data/rulePresets';
import {
  COMPACT_MAX_TEXT_SCALE,
  OptionTile,
  SectionHeader,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { formatLimits } from '../../engine/quota/formatLimits';
import { findMatchingPreset } from '../../engine/quota/presets';
import type { ForeignRule } from '../../types/quota';

interface PresetPickerProps {
  rule: ForeignRule;
  onSelect: (preset: RulePreset) => void;
}

export function PresetPicker({ rule, onSelect }: PresetPickerProps): ReactElement {
  const { t } = useTranslation();
  const { direction, textScale } = useTheme();
  // Three tiles a row, or two with large text.
  const tileBasis = textScale > COMPACT_MAX_TEXT_SCALE ? '45%' : '30%';
  const selectedPreset = findMatchingPreset(rule);
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('quota.rule.presets')}
        detail={selectedPreset ? undefined : t('quota.rule.custom')}
      />
      <View role="radiogroup" aria-label={t('quota.rule.presets')} style={styles.grid}>
        {RULE_PRESETS.map((preset) => (
          <OptionTile
            key={preset.id}
            label={`${preset.leagueName} ${formatLimits(preset)}, ${preset.season}`}
            isSelected={preset === selectedPreset}
            onPress={() => onSelect(preset)}
            style={[styles.tile, { flexBasis: tileBasis }]}
          >
            <View style={styles.limits}>
              <Flag nationCode={preset.homeNation} width={24} />
              <Text variant="numeral">{isolateLeftToRight(formatLimits(preset), direction)}</Text>
            </View>
            <Text variant="caption" align="center">
              {preset.leagueName}
            </Text>
            <Text variant="micro" color="textSubtle" align="center">
              {isolateLeftToRight(preset.season, direction)}
            </Text>
          </OptionTile>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, gap: 0 },
  limits: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
});
