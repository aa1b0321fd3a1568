import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../components/PlayerRow';
import { StatusIcon } from '../../components/StatusIcon';
import { Divider, IconButton, SPACING, Text } from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { joinDetails, joinSpokenDetails } from '../../engine/formatting/details';
import { classifyMember, isOutsideSquadLimit } from '../../engine/quota/classifyMember';
import { describeNationality } from '../../i18n/describeNationality';
import { getCategoryName } from '../../i18n/quotaTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import type { ForeignRule } from '../../types/quota';
import type { SquadMember } from '../../types/squad';
import { describeReason } from './describeReason';
import type { MemberAction } from './listItems';

const MARK_SIZE = 20;
const ACTION_BUTTONS = {
  bench: { icon: 'bench', labelKey: 'quota.page.bench' },
  release: { icon: 'removePlayer', labelKey: 'quota.page.release' },
  keep: { icon: 'undo', labelKey: 'quota.page.keep' },
} as const;

interface MemberRowProps {
  member: SquadMember;
  rule: ForeignRule;
  action: MemberAction;
  /** True for a starter who counts against a limit on starters. */
  isLimitedStarter: boolean;
  onPress: (playerId: string) => void;
  onAction: (action: MemberAction, member: SquadMember) => void;
}

export const MemberRow = memo(function MemberRow({
  member,
  rule,
  action,
  isLimitedStarter,
  onPress,
  onAction,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const { player, status } = member;
  const name = formatters.getName(player);
  const age = player.birthDate === null ? null : getAge(player.birthDate, today);
  const isYoungDomestic =
    classifyMember(member, rule) === 'domestic' && isOutsideSquadLimit(member, rule);
  const details = [
    describeNationality(player.nationalityCode, t, formatters),
    describeReason(member, rule, t, formatters),
    isYoungDomestic && getCategoryName('youngForeign', rule, t),
    isLimitedStarter && t('quota.page.starter'),
    status !== 'none' && t(`common.status.${status}`),
  ];
  const spokenParts = [
    name,
    t(`common.positionName.${player.position}`),
    age !== null && t('quota.page.age', { age }),
    ...details,
  ];
  const { icon, labelKey } = ACTION_BUTTONS[action];

  return (
    <>
      <View style={styles.row}>
        <View style={styles.player}>
          <PlayerRow
            player={player}
            subtitle={joinDetails(details)}
            label={joinSpokenDetails(spokenParts)}
            onPress={() => onPress(player.id)}
            trailing={
              <View style={styles.trailing}>
                <StatusIcon status={status} size={MARK_SIZE} />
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
        </View>
        <IconButton
          icon={icon}
          color="textSubtle"
          label={t(labelKey, { name })}
          onPress={() => onAction(action, member)}
        />
      </View>
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginEnd: -SPACING.sm },
  player: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  age: { minWidth: MARK_SIZE },
});
