import { useTranslation } from 'react-i18next';

import { DEFAULT_FORMATION_ID } from '../../data/formations';
import { useTheme } from '../../design-system';
import { applyTeamList } from '../../engine/import/applyTeamList';
import { createListedPlayers } from '../../engine/import/createListedPlayers';
import { findMainClubId } from '../../engine/import/reviewRows';
import { applyTeamIdentity } from '../../engine/squad/autoFill';
import { useOpenPaywall } from '../../features/Billing/useOpenPaywall';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useShowSquadToast } from '../../features/SquadToast/useShowSquadToast';
import { useApplyTeamName } from '../../features/TeamBrowser/useApplyTeamName';
import { findNationCodes } from '../../i18n/nationNames';
import { suggestSquadName } from '../../i18n/suggestSquadName';
import { useFormatters } from '../../i18n/useFormatters';
import { useTeamRoster } from '../../store/queries/useTeamRoster';
import { useAppStores } from '../../store/StoreProvider';
import { useToday } from '../../store/useToday';
import type { NationCode } from '../../types/player';
import type { TeamList, TeamListEntry } from '../../types/teamList';
import type { ListReview } from './useListReview';

/**
 * Returns a function that applies the list to the squad, or to a new one when squadId is null. A
 * new squad takes the name, kit and rule of the club that most of its players are from.
 */
export function useApplyList(
  list: TeamList,
  { rows, options }: ListReview,
  squadId: string | null,
): () => void {
  const { t } = useTranslation();
  const { language } = useTheme();
  const { displayCurrency } = useFormatters();
  const { squadsStore, services } = useAppStores();
  const navigation = useAppNavigation();
  const openPaywall = useOpenPaywall();
  const showSquadToast = useShowSquadToast();
  const today = useToday();
  const applyTeamName = useApplyTeamName();
  const clubId = squadId === null ? findMainClubId(rows) : null;
  const { data: roster } = useTeamRoster(clubId === null ? null : { kind: 'club', id: clubId });

  function findNationality({ nationalityCode, nationName }: TeamListEntry): NationCode | null {
    const matchingCodes = nationName === null ? [] : findNationCodes(nationName, language);
    const unambiguousCode = matchingCodes.length === 1 ? matchingCodes[0] : null;
    return nationalityCode ?? unambiguousCode ?? options.nationalityCode;
  }

  /** Pops to SquadEditor if it is in the stack, so that it does not mount again. */
  function openEditor(editedSquadId: string): void {
    const params = { squadId: editedSquadId };
    if (navigation.getState().routes.some(({ name }) => name === 'SquadEditor')) {
      navigation.popTo('SquadEditor', params);
    } else {
      navigation.popToTop();
      navigation.navigate('SquadEditor', params);
    }
  }

  return function applyList() {
    const { summaries, addSquad, editSquadWithNewPlayers } = squadsStore.getState();
    const targetId =
      squadId ??
      addSquad({
        name: suggestSquadName(summaries, t),
        isNameUserEdited: false,
        formationId: list.formationId ?? roster?.team.formationId ?? DEFAULT_FORMATION_ID,
        language,
        initialEdit: (squad) =>
          roster ? applyTeamName(applyTeamIdentity(squad, roster), roster.team) : squad,
      });
    if (targetId === null) {
      openPaywall('squadLimit', applyList);
      return;
    }
    const listedPlayers = createListedPlayers(rows, {
      createId: services.createId,
      today,
      findNationality,
    });
    editSquadWithNewPlayers(
      targetId,
      (squad) => applyTeamList(squad, listedPlayers, { ...options, currency: displayCurrency }),
      listedPlayers.filter(({ isNew }) => isNew).map(({ player }) => player.id),
    );
    showSquadToast(targetId, t('paste.review.done', { count: listedPlayers.length }));
    openEditor(targetId);
  };
}
