import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../components/PlayerRow';
import { Icon, ICON_SIZES, IconButton, SPACING, Text } from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { joinDetails, joinSpokenDetails } from '../../engine/formatting/details';
import { useFormatters } from '../../i18n/useFormatters';
import type { Player } from '../../types/player';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useToday } from '../../store/useToday';

interface PickerRowProps {
  squadId: string;
  player: Player;
  /** The player's quota category or status, or the reason why the row is disabled. */
  note: string | null;
  /** The limit that picking the player would exceed. It is shown instead of note. */
  warning: string | null;
  isDisabled: boolean;
  onPick: (player: Player) => void;
}

export const PickerRow = memo(function PickerRow({
  squadId,
  player,
  note,
  warning,
  isDisabled,
  onPick,
}: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatInteger, formatMoney, getNationName, getClubName, getName } =
    useFormatters();
  const navigation = useAppNavigation();
  const today = useToday();

  const isCustom = player.source === 'custom';
  const origin = isCustom ? t('players.row.custom') : getClubName(player);
  const age = player.birthDate === null ? null : formatInteger(getAge(player.birthDate, today));
  const height = player.heightCm === null ? null : formatHeight(player.heightCm);
  const value = player.marketValue === null ? null : formatMoney(player.marketValue);
  const labelParts = [
    getName(player),
    t(`common.positionName.${player.position}`),
    ...player.roles.map((role) => t(`common.roleName.${role}`)),
    player.nationalityCode !== null && getNationName(player.nationalityCode),
    origin,
    age && t('players.row.age', { age }),
    height,
    value,
    note,
    warning,
  ];

  return (
    <View style={[styles.row, isCustom && styles.editableRow]}>
      <View style={styles.player}>
        <PlayerRow
          player={player}
          showsRoles
          subtitle={joinDetails([origin, age, height])}
          label={joinSpokenDetails(labelParts)}
          isDisabled={isDisabled}
          onPress={() => onPick(player)}
          trailing={
            <>
              {value !== null && <Text variant="numeral">{value}</Text>}
              {warning !== null && (
                <View style={styles.warning}>
                  <Icon name="warning" size={ICON_SIZES.xs} color="onErrorTint" strokeWidth={2.6} />
                  <Text
                    variant="caption"
                    color="onErrorTint"
                    align="end"
                    style={styles.warningText}
                  >
                    {warning}
                  </Text>
                </View>
              )}
              {warning === null && note !== null && (
                <Text variant="caption" color="textSubtle" align="end">
                  {note}
                </Text>
              )}
            </>
          }
        />
      </View>
      {isCustom && (
        <IconButton
          icon="edit"
          label={t('players.row.edit', { name: getName(player) })}
          color="textSubtle"
          onPress={() => navigation.navigate('EditCustomPlayer', { squadId, playerId: player.id })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  editableRow: { marginEnd: -SPACING.sm },
  player: { flex: 1 },
  warning: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  warningText: { flexShrink: 1 },
});
