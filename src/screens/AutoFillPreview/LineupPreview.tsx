import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, SPACING, Text } from '../../design-system';
import { getActiveRule } from '../../engine/quota/quotaSummary';
import { changeHomeNation } from '../../engine/quota/ruleEdits';
import { autoFill } from '../../engine/squad/autoFill';
import { getMemberCount } from '../../engine/squad/selectors';
import type { Player } from '../../types/player';
import type { Club, Competition } from '../../types/snapshot';
import type { Squad } from '../../types/squad';
import { useSquad } from '../../store/useSquad';
import { ClubSummary } from './ClubSummary';
import { HomeNationOffer } from './HomeNationOffer';
import { PreviewPitch } from './PreviewPitch';
import { useReturnToEditor } from './useReturnToEditor';

interface LineupPreviewProps {
  header: ReactElement;
  squadId: string;
  club: Club;
  competition: Competition;
  clubPlayers: readonly Player[];
}

export function LineupPreview({
  header,
  squadId,
  club,
  competition,
  clubPlayers,
}: LineupPreviewProps): ReactElement {
  const { t } = useTranslation();
  const returnToEditor = useReturnToEditor(squadId);
  // The squad at mount, so that the preview does not change during the exit transition.
  const [squad] = useState(useSquad(squadId));
  // Off by default, because undo does not restore the limits that a preset overwrites.
  const [isOfferAccepted, setIsOfferAccepted] = useState(false);
  const filledSquad = useMemo(() => autoFill(squad, club, clubPlayers), [squad, club, clubPlayers]);
  const replacedCount = getMemberCount(squad);
  const rule = getActiveRule(squad);
  const isHomeNationOffered = rule !== null && rule.homeNation !== club.countryCode;

  function fillSquad(latestSquad: Squad): Squad {
    const updatedSquad = autoFill(latestSquad, club, clubPlayers);
    return isHomeNationOffered && isOfferAccepted
      ? changeHomeNation(updatedSquad, club.countryCode)
      : updatedSquad;
  }

  const footer = (
    <View style={styles.footer}>
      <Text variant="caption" color="textSubtle" align="center">
        {replacedCount > 0
          ? t('autoFill.preview.replacedCount', { count: replacedCount })
          : t('autoFill.preview.replacesNobody')}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => returnToEditor()}
          style={styles.cancelButton}
        />
        <Button
          label={t('autoFill.preview.replace')}
          onPress={() => returnToEditor(fillSquad)}
          style={styles.replaceButton}
        />
      </View>
    </View>
  );

  return (
    <Screen header={header} footer={footer} isScrollable>
      <ClubSummary club={club} competition={competition} lineup={filledSquad} />
      {isHomeNationOffered && (
        <HomeNationOffer
          nationCode={club.countryCode}
          isAccepted={isOfferAccepted}
          onChange={setIsOfferAccepted}
        />
      )}
      <PreviewPitch squad={filledSquad} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cancelButton: { flexGrow: 1, maxWidth: '100%' },
  replaceButton: { flexGrow: 3, maxWidth: '100%' },
});
