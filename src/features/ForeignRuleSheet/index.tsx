import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { NationList } from '../../components/NationList';
import { QuotaCard } from '../../components/QuotaCard';
import { BottomSheet, Button, Divider, SPACING, Switch, useBlockTaps } from '../../design-system';
import { getQuotaSummary } from '../../engine/quota/quotaSummary';
import {
  disableRule,
  toggleExemptNations,
  updateRule,
  type RuleChanges,
} from '../../engine/quota/ruleEdits';
import { useEditSquad, useSquad, useUndoGroupId } from '../../store/useSquad';
import type { NationCode } from '../../types/player';
import type { ForeignRule } from '../../types/quota';
import { MoreLimits } from './MoreLimits';
import { MoreLimitsButton } from './MoreLimitsButton';
import { PresetList } from './PresetList';
import { RuleFields } from './RuleFields';
import { RuleOffState } from './RuleOffState';
import { useEnableRule } from './useEnableRule';

/** Closing a page returns to its parent. */
const PAGES = {
  rule: { titleKey: 'quota.rule.title', parent: null },
  presets: { titleKey: 'quota.rule.presets', parent: 'rule' },
  homeNation: { titleKey: 'quota.rule.homeNation', parent: 'rule' },
  moreLimits: { titleKey: 'quota.rule.moreLimits', parent: 'rule' },
  exemptNations: { titleKey: 'quota.rule.exempt', parent: 'moreLimits' },
} as const;

type Page = keyof typeof PAGES;

interface ForeignRuleSheetProps {
  squadId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Every edit applies at once. A page replaces the content, because sheets do not stack. */
export function ForeignRuleSheet({
  squadId,
  isVisible,
  onClose,
}: ForeignRuleSheetProps): ReactElement {
  const { t } = useTranslation();
  const squad = useSquad(squadId);
  const undoGroupId = useUndoGroupId(isVisible);
  const editSquad = useEditSquad(squadId, undoGroupId);
  const enableRule = useEnableRule(squadId, undoGroupId);
  const blockTaps = useBlockTaps();
  const [page, setPage] = useState<Page>('rule');
  const scrollViewRef = useRef<ScrollView>(null);
  const summary = getQuotaSummary(squad);
  const { titleKey, parent } = PAGES[page];

  function openPage(nextPage: Page): void {
    blockTaps();
    setPage(nextPage);
  }

  function closePage(): void {
    if (parent === null) {
      onClose();
    } else {
      openPage(parent);
    }
  }

  function applyChanges(changes: RuleChanges): void {
    editSquad((latestSquad) => updateRule(latestSquad, changes));
  }

  function applyChoice(changes: RuleChanges): void {
    applyChanges(changes);
    closePage();
  }

  function toggleExempt(nationCodes: readonly NationCode[]): void {
    editSquad((latestSquad) => toggleExemptNations(latestSquad, nationCodes));
  }

  function renderRulePage(rule: ForeignRule | undefined): ReactElement {
    return (
      <ScrollView
        key="rule"
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Switch
          label={t('quota.rule.switch')}
          isOn={rule !== undefined}
          onChange={(isOn) => (isOn ? enableRule() : editSquad(disableRule))}
        />
        {rule ? (
          <>
            <RuleFields
              rule={rule}
              onChange={applyChanges}
              onPresetPress={() => openPage('presets')}
              onHomeNationPress={() => openPage('homeNation')}
              onDatePickerExpanded={() => scrollViewRef.current?.scrollToEnd()}
            />
            <Divider />
            <MoreLimitsButton rule={rule} onPress={() => openPage('moreLimits')} />
          </>
        ) : (
          <RuleOffState />
        )}
      </ScrollView>
    );
  }

  function renderPage(rule: ForeignRule): ReactElement {
    switch (page) {
      case 'rule':
        return renderRulePage(rule);
      case 'presets':
        return (
          <PresetList
            rule={rule}
            sourceTeam={squad.sourceTeam}
            onSelect={({ values }) => applyChoice(values)}
          />
        );
      case 'homeNation':
        return (
          <NationList
            selection={rule.homeNation}
            onSelect={(homeNation) => applyChoice({ homeNation })}
          />
        );
      case 'moreLimits':
        return (
          <ScrollView
            key="moreLimits"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <MoreLimits
              rule={rule}
              onChange={applyChanges}
              onToggleExempt={toggleExempt}
              onExemptListPress={() => openPage('exemptNations')}
            />
          </ScrollView>
        );
      case 'exemptNations':
        return (
          <NationList
            selection={rule.exemptNationCodes}
            onSelect={(code) => toggleExempt([code])}
          />
        );
    }
  }

  const isFormPage = page === 'rule' || page === 'moreLimits';
  const footer = (
    <>
      {summary && isFormPage && <QuotaCard summary={summary} isCompact />}
      <Button label={t('common.done')} onPress={closePage} />
    </>
  );
  return (
    <BottomSheet
      isFullHeight
      isVisible={isVisible}
      title={t(titleKey)}
      onClose={closePage}
      footer={isFormPage || page === 'exemptNations' ? footer : undefined}
    >
      {summary ? renderPage(summary.rule) : renderRulePage(undefined)}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
