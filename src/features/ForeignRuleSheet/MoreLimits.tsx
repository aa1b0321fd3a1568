import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NATION_GROUPS } from '../../data/nationGroups';
import {
  Divider,
  SectionHeader,
  SelectableChip,
  SelectField,
  SPACING,
  Stepper,
  Switch,
  Text,
} from '../../design-system';
import {
  areNationsExempt,
  INITIAL_MAXIMUMS,
  RULE_MAXIMUMS,
  type MaximumName,
  type RuleChanges,
} from '../../engine/quota/ruleEdits';
import { getCategoryName } from '../../i18n/quotaTexts';
import type { NationCode } from '../../types/player';
import { QUOTA_TERMINOLOGIES, type ForeignRule } from '../../types/quota';

const GROUP_OPTIONS = [
  { labelKey: 'quota.group.eu', nationCodes: NATION_GROUPS.eu },
  { labelKey: 'quota.group.euAssociates', nationCodes: NATION_GROUPS.euAssociates },
  { labelKey: 'quota.group.cotonou', nationCodes: NATION_GROUPS.cotonou },
  { labelKey: 'quota.group.eaeu', nationCodes: NATION_GROUPS.eaeu },
  { labelKey: 'quota.group.jLeaguePartners', nationCodes: NATION_GROUPS.jLeaguePartners },
] as const;

interface MoreLimitsProps {
  rule: ForeignRule;
  onChange: (changes: RuleChanges) => void;
  onToggleExempt: (nationCodes: readonly NationCode[]) => void;
  onExemptListPress: () => void;
}

/** The fields that a basic rule such as 10+4 does not use. */
export function MoreLimits({
  rule,
  onChange,
  onToggleExempt,
  onExemptListPress,
}: MoreLimitsProps): ReactElement {
  const { t } = useTranslation();
  // A limit that is switched off and on again returns to its previous value.
  const [previousMaximums, setPreviousMaximums] = useState(INITIAL_MAXIMUMS);

  function setIsLimited(name: MaximumName, isLimited: boolean): void {
    setPreviousMaximums({ ...previousMaximums, [name]: rule[name] ?? previousMaximums[name] });
    onChange({ [name]: isLimited ? previousMaximums[name] : null });
  }

  return (
    <View style={styles.sections}>
      <View style={styles.section}>
        <Switch
          label={t('quota.rule.limitStarters')}
          isOn={rule.startingForeignMax !== null}
          onChange={(isOn) => setIsLimited('startingForeignMax', isOn)}
        />
        {rule.startingForeignMax !== null && (
          <>
            <Stepper
              label={t('quota.rule.startingForeignMax')}
              value={rule.startingForeignMax}
              maxValue={RULE_MAXIMUMS.startingForeignMax}
              onChange={(startingForeignMax) => onChange({ startingForeignMax })}
            />
            <Switch
              label={t('quota.rule.matchSheet')}
              description={t('quota.rule.matchSheetHint')}
              isOn={rule.isMatchSheetLimit}
              onChange={(isMatchSheetLimit) => onChange({ isMatchSheetLimit })}
            />
          </>
        )}
        <Divider />
        <Switch
          label={t('quota.rule.limitSquad')}
          isOn={rule.squadMax !== null}
          onChange={(isOn) => setIsLimited('squadMax', isOn)}
        />
        {rule.squadMax !== null && (
          <Stepper
            label={t('quota.rule.squadMax')}
            value={rule.squadMax}
            maxValue={RULE_MAXIMUMS.squadMax}
            onChange={(squadMax) => onChange({ squadMax })}
          />
        )}
        <Divider />
        <Switch
          label={t('quota.rule.unlimitedForeign')}
          isOn={rule.foreignMax === null}
          onChange={(isOn) => setIsLimited('foreignMax', !isOn)}
        />
        <Switch
          label={t('quota.rule.unlimitedYoung')}
          isOn={rule.youngForeignMax === null}
          onChange={(isOn) => setIsLimited('youngForeignMax', !isOn)}
        />
        <Switch
          label={t('quota.rule.traded')}
          description={t('quota.rule.tradedHint')}
          isOn={rule.isForeignMaxTradable}
          onChange={(isForeignMaxTradable) => onChange({ isForeignMaxTradable })}
        />
      </View>
      <View style={styles.section}>
        <SectionHeader title={t('quota.rule.exempt')} />
        <Text variant="caption" color="textSubtle">
          {t('quota.rule.exemptHint')}
        </Text>
        <View style={styles.chips}>
          {GROUP_OPTIONS.map(({ labelKey, nationCodes }) => (
            <SelectableChip
              key={labelKey}
              label={t(labelKey)}
              isSelected={areNationsExempt(rule, nationCodes)}
              onPress={() => onToggleExempt(nationCodes)}
            />
          ))}
        </View>
        <SelectField
          label={t('quota.rule.exemptOneByOne')}
          value={t('quota.rule.nationCount', { count: rule.exemptNationCodes.length })}
          onPress={onExemptListPress}
        />
      </View>
      <View style={styles.section}>
        <SectionHeader title={t('quota.rule.wording')} />
        <View role="radiogroup" aria-label={t('quota.rule.wording')} style={styles.chips}>
          {QUOTA_TERMINOLOGIES.map((terminology) => (
            <SelectableChip
              key={terminology}
              role="radio"
              label={getCategoryName('foreign', { terminology }, t)}
              isSelected={terminology === rule.terminology}
              onPress={() => onChange({ terminology })}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg },
  section: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
