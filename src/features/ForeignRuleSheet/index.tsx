import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet, Button, Divider, SPACING, Switch } from '../../design-system';
import { getActiveRule, getQuotaSummary } from '../../engine/quota/quotaSummary';
import { disableRule, updateRule, type RuleChanges } from '../../engine/quota/ruleEdits';
import { NationList } from '../../components/NationList';
import { useEditSquad, useSquad, useUndoGroupId } from '../../store/useSquad';
import { LiveQuotaCard } from './LiveQuotaCard';
import { RuleFields } from './RuleFields';
import { RuleOffState } from './RuleOffState';
import { useEnableRule } from './useEnableRule';

interface ForeignRuleSheetProps {
  squadId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Every edit applies at once. The nation list replaces the content, because sheets do not stack. */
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
  const [isNationListOpen, setIsNationListOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const rule = getActiveRule(squad);
  const summary = getQuotaSummary(squad);

  function applyChanges(changes: RuleChanges): void {
    editSquad((latest) => updateRule(latest, changes));
  }

  if (rule && isNationListOpen) {
    return (
      <BottomSheet
        isFullHeight
        isVisible={isVisible}
        title={t('quota.rule.homeNation')}
        onClose={() => setIsNationListOpen(false)}
      >
        <NationList
          selectedCode={rule.homeNation}
          onSelect={(homeNation) => {
            applyChanges({ homeNation });
            setIsNationListOpen(false);
          }}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      isFullHeight
      isVisible={isVisible}
      title={t('quota.rule.title')}
      onClose={onClose}
      footer={
        <>
          {summary && <LiveQuotaCard summary={summary} />}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.switch}>
          <Switch
            label={t('quota.rule.switch')}
            isOn={rule !== null}
            onChange={(isOn) => (isOn ? enableRule() : editSquad(disableRule))}
          />
        </View>
        <Divider />
        {rule ? (
          <RuleFields
            rule={rule}
            onChange={applyChanges}
            onHomeNationPress={() => setIsNationListOpen(true)}
            onDatePickerExpanded={() => scrollViewRef.current?.scrollToEnd()}
          />
        ) : (
          <RuleOffState />
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  switch: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
