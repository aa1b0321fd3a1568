import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NationList } from '../../components/NationList';
import { Banner, BottomSheet, SPACING, Switch, useBlockTaps } from '../../design-system';
import { getCountedMembers } from '../../engine/squad/selectors';
import { useAppStores } from '../../store/StoreProvider';
import type { NationCode, Player } from '../../types/player';
import type { Squad } from '../../types/squad';

interface UnknownNationalityBannerProps {
  squad: Squad;
  homeNation: NationCode;
}

/** Its sheet sets the missing nationalities one player at a time, or for all players at once. */
export function UnknownNationalityBanner({
  squad,
  homeNation,
}: UnknownNationalityBannerProps): ReactElement {
  const { t } = useTranslation();
  const { playerActions } = useAppStores();
  const blockTaps = useBlockTaps();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const players = getCountedMembers(squad)
    .filter(({ player, countAs }) => player.nationalityCode === null && countAs === 'auto')
    .map(({ player }) => player);
  const [firstPlayer, ...otherPlayers] = players;
  const saveMutation = useMutation({
    mutationFn: (editedPlayers: readonly Player[]) =>
      Promise.all(editedPlayers.map(playerActions.saveCustomPlayer)),
  });

  function setNationality(nationalityCode: NationCode): void {
    // The next player's list renders at the same position, where a second tap would select a
    // nation.
    blockTaps();
    const editedPlayers = appliesToAll ? players : players.slice(0, 1);
    saveMutation.mutate(
      editedPlayers.map((player) => ({ ...player, nationalityCode })),
      {
        onSuccess: () =>
          setIsSheetOpen((isOpen) => isOpen && editedPlayers.length < players.length),
      },
    );
  }

  return (
    <>
      {firstPlayer && (
        <Banner
          tone="notice"
          icon="flag"
          title={t('quota.unknown.title', { count: players.length })}
          message={t('quota.unknown.message')}
          action={{ label: t('quota.unknown.action'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      <BottomSheet
        isFullHeight
        keepsTitleCase
        isVisible={isSheetOpen && firstPlayer !== undefined}
        title={firstPlayer?.name ?? ''}
        onClose={() => setIsSheetOpen(false)}
      >
        <View style={styles.controls}>
          {saveMutation.isError && <Banner tone="error" title={t('players.form.saveFailed')} />}
          {otherPlayers.length > 0 && (
            <Switch
              label={t('quota.unknown.applyToAll', { count: otherPlayers.length })}
              isOn={appliesToAll}
              onChange={setAppliesToAll}
            />
          )}
        </View>
        <NationList
          key={firstPlayer?.id}
          selection={null}
          firstCodes={[homeNation]}
          onSelect={setNationality}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
