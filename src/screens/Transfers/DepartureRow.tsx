import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../components/PlayerRow';
import { Divider, SelectableChip, SPACING, useTheme } from '../../design-system';
import { joinDetails, joinSpokenDetails } from '../../engine/formatting/details';
import { findForeignCategory, getActiveRule } from '../../engine/quota/quotaSummary';
import { isOnBench } from '../../engine/squad/selectors';
import { getCategoryName } from '../../i18n/quotaTexts';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad, SquadMember } from '../../types/squad';
import type { DepartureKind } from '../../types/transfer';

/** With less width for the player, the chips wrap onto a line of their own. */
const MIN_PLAYER_WIDTH = 150;

const OPTIONS = [
  { kind: 'permanent', labelKey: 'transfers.sell', spokenKey: 'transfers.sellPlayer' },
  { kind: 'loan', labelKey: 'transfers.kind.loan', spokenKey: 'transfers.loanPlayer' },
] as const;

interface DepartureRowProps {
  squad: Squad;
  member: SquadMember;
  /** Undefined while no departure is selected. */
  kind: DepartureKind | undefined;
  onChange: (kind: DepartureKind | undefined) => void;
}

export function DepartureRow({ squad, member, kind, onChange }: DepartureRowProps): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { formatMoney, getName } = useFormatters();
  const { player, status } = member;
  const name = getName(player);
  const rule = getActiveRule(squad);
  const category = findForeignCategory(squad, member);
  const details = [
    player.marketValue !== null && formatMoney(player.marketValue),
    rule && category && getCategoryName(category, rule, t),
    !isOnBench(squad, player.id) && t('quota.page.starter'),
    status !== 'none' && t(`common.status.${status}`),
  ];
  return (
    <>
      <View style={styles.row}>
        <View style={[styles.player, { flexBasis: MIN_PLAYER_WIDTH * textScale }]}>
          <PlayerRow
            player={player}
            showsRoles
            subtitle={joinDetails(details)}
            label={joinSpokenDetails([name, ...details])}
          />
        </View>
        <View style={styles.options}>
          {OPTIONS.map((option) => (
            <SelectableChip
              key={option.kind}
              label={t(option.labelKey)}
              accessibilityLabel={t(option.spokenKey, { name })}
              isSelected={kind === option.kind}
              onPress={() => onChange(kind === option.kind ? undefined : option.kind)}
            />
          ))}
        </View>
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  player: { flexGrow: 1, flexShrink: 1 },
  // Yoga ignores the flexBasis of a row's only flexible child, so the options are flexible too.
  options: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tight },
});
