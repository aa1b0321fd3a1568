import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader, SegmentedControl, SPACING } from '../../design-system';
import { classifyMember } from '../../engine/quota/classifyMember';
import { getActiveRule } from '../../engine/quota/quotaSummary';
import { setMemberCountAs, setMemberStatus } from '../../engine/squad/memberEdits';
import { findMember, isCountedMember } from '../../engine/squad/selectors';
import { COUNT_AS_VALUES, MEMBER_STATUSES } from '../../types/squad';
import { useEditSquad, useSquad } from '../../store/useSquad';

interface MemberControlsProps {
  squadId: string;
  playerId: string;
}

/** Set status and, while the rule is on, Count as. Renders nothing once the player has left the squad. */
export function MemberControls({ squadId, playerId }: MemberControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const squad = useSquad(squadId);
  const editSquad = useEditSquad(squadId);
  const member = findMember(squad, playerId);
  const rule = getActiveRule(squad);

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
          onChange={(status) =>
            editSquad((latestSquad) => setMemberStatus(latestSquad, playerId, status))
          }
        />
      </View>
      {rule && (
        <View style={styles.section}>
          <SectionHeader
            title={t('editor.member.countAs')}
            detail={
              isCountedMember(member)
                ? t(`editor.member.countsAs.${classifyMember(member, rule)}`)
                : t('editor.member.notCounted')
            }
          />
          <SegmentedControl
            label={t('editor.member.countAs')}
            options={COUNT_AS_VALUES.map((value) => ({
              value,
              label: t(`common.countAs.${value}`),
            }))}
            value={member.countAs}
            onChange={(countAs) =>
              editSquad((latestSquad) => setMemberCountAs(latestSquad, playerId, countAs))
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  section: { gap: SPACING.xs },
});
