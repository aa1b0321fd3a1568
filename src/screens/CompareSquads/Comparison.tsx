import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineupPitch } from '../../components/LineupPitch';
import { PlayerRow } from '../../components/PlayerRow';
import {
  Card,
  Icon,
  OUTLINE_WIDTH,
  SectionHeader,
  SPACING,
  Text,
  useContentColumn,
} from '../../design-system';
import { compareSquads } from '../../engine/squad/compareSquads';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad, SquadMember } from '../../types/squad';
import { useToday } from '../../store/useToday';
import { ChangeTable } from './ChangeTable';

const PITCH_ASPECT_RATIO = 0.62;
/** Each pitch is laid out at this width and scaled down, so that markers keep their proportions. */
const PITCH_LAYOUT_WIDTH = 190;

interface ComparisonProps {
  beforeSquad: Squad;
  afterSquad: Squad;
}

export function Comparison({ beforeSquad, afterSquad }: ComparisonProps): ReactElement {
  const comparison = compareSquads(beforeSquad, afterSquad, useToday());
  return (
    <>
      <View style={styles.pitches}>
        <HalfWidthPitch squad={beforeSquad} />
        <HalfWidthPitch squad={afterSquad} />
      </View>
      <ChangeTable comparison={comparison} />
      <TransferList kind="ins" members={comparison.ins} />
      <TransferList kind="outs" members={comparison.outs} />
    </>
  );
}

function HalfWidthPitch({ squad }: { squad: Squad }): ReactElement {
  const { t } = useTranslation();
  const width = (useContentColumn().width - 2 * SPACING.lg - SPACING.sm) / 2 - 2 * OUTLINE_WIDTH;
  return (
    <Card isRaised={false}>
      <View
        accessible
        role="img"
        aria-label={t('compare.pitchOf', { name: squad.name })}
        style={[styles.pitch, { width, height: width / PITCH_ASPECT_RATIO }]}
      >
        <View style={{ transform: [{ scale: width / PITCH_LAYOUT_WIDTH }] }}>
          <LineupPitch
            squad={squad}
            width={PITCH_LAYOUT_WIDTH}
            height={PITCH_LAYOUT_WIDTH / PITCH_ASPECT_RATIO}
            showBackups={false}
          />
        </View>
      </View>
    </Card>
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
        <Icon name={icon} color={color} size={18} strokeWidth={3} />
        <SectionHeader title={t(`compare.${kind}`, { total: members.length })} />
      </View>
      {members.length === 0 && <Text color="textSubtle">{t(emptyKey)}</Text>}
      {members.map(({ player }) => (
        <PlayerRow
          key={player.id}
          player={player}
          label={getName(player)}
          subtitle={getClubName(player) ?? undefined}
          trailing={
            player.marketValue !== null && (
              <Text variant="numeral">{formatMoney(player.marketValue)}</Text>
            )
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitches: { flexDirection: 'row', gap: SPACING.sm },
  pitch: { alignItems: 'center', justifyContent: 'center' },
  list: { marginTop: SPACING.sm },
  listHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
});
