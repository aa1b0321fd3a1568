import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../components/PlayerRow';
import { TransferFee } from '../../components/TransferFee';
import {
  Card,
  Divider,
  Icon,
  ICON_SIZES,
  MIN_TOUCH_SIZE,
  Pressable,
  SPACING,
  Text,
} from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { joinDetails, joinSpokenDetails } from '../../engine/formatting/details';
import type { PlanEntry } from '../../engine/transfer/transferPlan';
import type { TransferTarget } from '../../features/Transfers/TransferSheet';
import { describeFee, describeOtherClub } from '../../i18n/transferTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import type { TransferDirection } from '../../types/transfer';

const SECTIONS = {
  in: {
    titleKey: 'transfers.in',
    addKey: 'transfers.sign',
    emptyKey: 'transfers.noIns',
    icon: 'incoming',
    color: 'onPrimaryTint',
  },
  out: {
    titleKey: 'transfers.out',
    addKey: 'transfers.sellOrLoan',
    emptyKey: 'transfers.noOuts',
    icon: 'outgoing',
    color: 'onErrorTint',
  },
} as const;

interface TransferListProps {
  direction: TransferDirection;
  entries: readonly PlanEntry[];
  onAdd: () => void;
  onEntryPress: (target: TransferTarget) => void;
}

/** The ins or the outs, under a heading with the button that adds to them. */
export function TransferList({
  direction,
  entries,
  onAdd,
  onEntryPress,
}: TransferListProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const { titleKey, addKey, emptyKey, icon, color } = SECTIONS[direction];

  function renderEntry(entry: PlanEntry): ReactElement {
    const { player } = entry.member;
    const age = player.birthDate === null ? null : getAge(player.birthDate, today);
    const otherClub = describeOtherClub(entry, t, formatters);
    return (
      <Fragment key={player.id}>
        <PlayerRow
          player={player}
          showsRoles
          subtitle={joinDetails([age !== null && t('players.row.age', { age }), otherClub])}
          label={joinSpokenDetails([
            formatters.getName(player),
            otherClub,
            describeFee(entry, t, formatters),
          ])}
          trailing={<TransferFee entry={entry} />}
          onPress={() => onEntryPress({ playerId: player.id, direction })}
        />
        <Divider />
      </Fragment>
    );
  }

  return (
    <View testID={`transfers-${direction}`}>
      <View style={styles.header}>
        <Text role="heading" variant="section" color={color}>
          {joinDetails([t(titleKey), entries.length])}
        </Text>
        <Pressable label={t(addKey)} onPress={onAdd} style={styles.addButton}>
          <Icon name="add" size={ICON_SIZES.sm} strokeWidth={3} />
          <Text variant="label" style={styles.shrink}>
            {t(addKey)}
          </Text>
        </Pressable>
      </View>
      {entries.length === 0 ? (
        <Card isRaised={false} contentStyle={styles.emptyCard}>
          <Icon name={icon} size={ICON_SIZES.xl} color={color} />
          <Text color="textSubtle" style={styles.shrink}>
            {t(emptyKey)}
          </Text>
        </Card>
      ) : (
        entries.map(renderEntry)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: -SPACING.xs,
  },
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
  },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  shrink: { flexShrink: 1 },
});
