import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../components/PlayerRow';
import { StatusIcon } from '../../components/StatusIcon';
import {
  Divider,
  Icon,
  INK,
  OUTLINE_WIDTH,
  RADII,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { joinDetails, joinSpokenDetails } from '../../engine/formatting/details';
import { isBirthDateMissing } from '../../engine/quota/classifyMember';
import { useFormatters } from '../../i18n/useFormatters';
import type { ForeignRule } from '../../types/quota';
import type { SquadMember } from '../../types/squad';
import { useToday } from '../../store/useToday';

const MARK_SIZE = 20;

interface MemberRowProps {
  member: SquadMember;
  rule: ForeignRule;
  onPress: (playerId: string) => void;
}

export const MemberRow = memo(function MemberRow({
  member,
  rule,
  onPress,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getNationName, getName } = useFormatters();
  const today = useToday();
  const { player, status } = member;
  const age = player.birthDate === null ? null : getAge(player.birthDate, today);
  const isOverridden = member.countAs !== 'auto';
  const details = [
    getNationName(player.nationalityCode),
    status !== 'none' && t(`common.status.${status}`),
    isOverridden && t('quota.page.overridden'),
    isBirthDateMissing(member, rule) && t('quota.page.birthDateUnknown'),
  ];
  const spokenParts = [
    getName(player),
    t(`common.positionName.${player.position}`),
    age !== null && t('quota.page.age', { age }),
    ...details,
  ];

  return (
    <>
      <PlayerRow
        player={player}
        subtitle={joinDetails(details)}
        label={joinSpokenDetails(spokenParts)}
        onPress={() => onPress(player.id)}
        trailing={
          <View style={styles.trailing}>
            <StatusIcon status={status} size={MARK_SIZE} />
            {isOverridden && (
              <View style={[styles.overrideMark, { backgroundColor: colors.highlight }]}>
                <Icon name="edit" size={11} color="onHighlight" strokeWidth={3} />
              </View>
            )}
            <Text
              variant="numeral"
              color={age === null ? 'textSubtle' : 'text'}
              align="end"
              style={styles.age}
            >
              {age ?? '–'}
            </Text>
          </View>
        }
      />
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  overrideMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderColor: INK,
    borderRadius: RADII.sm,
  },
  age: { minWidth: MARK_SIZE },
});
