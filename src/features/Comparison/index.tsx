import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../components/PlayerRow';
import { Divider, Icon, ICON_SIZES, SectionHeader, SPACING, Text } from '../../design-system';
import { compareSquads } from '../../engine/squad/compareSquads';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad, SquadMember } from '../../types/squad';
import { useToday } from '../../store/useToday';
import { ChangeTable } from './ChangeTable';
import { LineupPair } from './LineupPair';

interface ComparisonProps {
  beforeSquad: Squad;
  afterSquad: Squad;
}

export function Comparison({ beforeSquad, afterSquad }: ComparisonProps): ReactElement {
  const comparison = compareSquads(beforeSquad, afterSquad, useToday());
  return (
    <>
      <TransferList kind="ins" members={comparison.ins} />
      <TransferList kind="outs" members={comparison.outs} />
      <ChangeTable comparison={comparison} />
      <LineupPair beforeSquad={beforeSquad} afterSquad={afterSquad} />
    </>
  );
}

const TRANSFER_LIST_STYLES = {
  ins: { icon: 'incoming', color: 'primary', emptyKey: 'compare.noIns' },
  outs: { icon: 'outgoing', color: 'error', emptyKey: 'compare.noOuts' },
} as const;

function TransferList({
  kind,
  members,
}: {
  kind: 'ins' | 'outs';
  members: readonly SquadMember[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, getClubName, getName } = useFormatters();
  const { icon, color, emptyKey } = TRANSFER_LIST_STYLES[kind];
  return (
    <View style={styles.list}>
      <View style={styles.listHeader}>
        <Icon name={icon} color={color} size={ICON_SIZES.md} strokeWidth={3} />
        <SectionHeader title={t(`compare.${kind}`, { total: members.length })} />
      </View>
      {members.length === 0 && <Text color="textSubtle">{t(emptyKey)}</Text>}
      {members.map(({ player }, index) => (
        <Fragment key={player.id}>
          {index > 0 && <Divider />}
          <PlayerRow
            player={player}
            label={getName(player)}
            subtitle={getClubName(player) ?? undefined}
            trailing={
              player.marketValue !== null && (
                <Text variant="numeral">{formatMoney(player.marketValue)}</Text>
              )
            }
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACING.sm },
  listHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
});
