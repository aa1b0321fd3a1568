import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerRow } from '../../components/PlayerRow';
import { IconButton, Text } from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { joinDetails, joinSpokenDetails } from '../../engine/formatting/details';
import { useFormatters } from '../../i18n/useFormatters';
import type { Player } from '../../types/player';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useToday } from '../../store/useToday';

interface PickerRowProps {
  squadId: string;
  player: Player;
  /** How the player would count, or why they cannot be picked. */
  note: string | null;
  isDisabled: boolean;
  onPick: (player: Player) => void;
}

export const PickerRow = memo(function PickerRow({
  squadId,
  player,
  note,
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
    getNationName(player.nationalityCode),
    origin,
    age && t('players.row.age', { age }),
    height,
    value,
    note,
  ];

  return (
    <View style={styles.row}>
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
              {note !== null && (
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
  player: { flex: 1 },
});
