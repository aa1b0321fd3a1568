import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, SegmentedControl, SPACING } from '../../design-system';
import { classifyMember } from '../../engine/quota/classifyMember';
import { getActiveRule } from '../../engine/quota/quotaSummary';
import { setMemberCountAs, setMemberStatus } from '../../engine/squad/memberEdits';
import { findMember, isCountedMember } from '../../engine/squad/selectors';
import { COUNT_AS_VALUES, MEMBER_STATUSES, type SquadMember } from '../../types/squad';
import { useEditSquad, useSquad } from '../../store/useSquad';

interface MemberControlsProps {
  squadId: string;
  playerId: string;
}

/** Set status and Count as. Renders nothing once the player has left the squad. */
export function MemberControls({ squadId, playerId }: MemberControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const squad = useSquad(squadId);
  const editSquad = useEditSquad(squadId);
  const member = findMember(squad, playerId);
  const rule = getActiveRule(squad);

  function describeClassification(squadMember: SquadMember): string {
    if (!rule) {
      return t('editor.member.ruleOff');
    }
    return isCountedMember(squadMember)
      ? t(`editor.member.countsAs.${classifyMember(squadMember, rule)}`)
      : t('editor.member.notCounted');
  }

  if (!member) {
    return null;
  }
  return (
    <View style={styles.sections}>
      <View style={styles.section}>
        <SectionHeader title={t('editor.member.setStatus')} />
        <SegmentedControl
          label={t('editor.member.setStatus')}
          options={MEMBER_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }))}
          value={member.status}
          onChange={(status) => editSquad((latest) => setMemberStatus(latest, playerId, status))}
        />
      </View>
      <View style={styles.section}>
        <SectionHeader title={t('editor.member.countAs')} detail={describeClassification(member)} />
        <SegmentedControl
          label={t('editor.member.countAs')}
          options={COUNT_AS_VALUES.map((value) => ({ value, label: t(`common.countAs.${value}`) }))}
          value={member.countAs}
          onChange={(countAs) => editSquad((latest) => setMemberCountAs(latest, playerId, countAs))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  section: { gap: SPACING.xs },
});
