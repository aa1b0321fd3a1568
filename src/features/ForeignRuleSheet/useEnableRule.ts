import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../design-system';
import { findMostCommonClubId, getDefaultRuleValues } from '../../engine/quota/defaultRule';
import { enableRule } from '../../engine/quota/ruleEdits';
import { useFetchSourceClub } from '../../store/queries/useFetchSourceClub';
import { useServices } from '../../store/StoreProvider';
import { useEditSquad, useSquad } from '../../store/useSquad';

/** For a squad without a rule, its source team, or else its most common club, selects the preset. */
export function useEnableRule(squadId: string, undoGroupId?: string): () => void {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const fetchSourceClub = useFetchSourceClub();
  const squad = useSquad(squadId);
  const editSquad = useEditSquad(squadId, undoGroupId);
  const { showError, hideError } = useErrorToast();
  const { mutate } = useMutation({
    async mutationFn() {
      const clubId = squad.foreignRule || squad.sourceTeam ? null : findMostCommonClubId(squad);
      const team = clubId === null ? squad.sourceTeam : await fetchSourceClub(clubId);
      editSquad((latestSquad) =>
        enableRule(latestSquad, getDefaultRuleValues(team, deviceLocale.regionCode)),
      );
    },
    onMutate: hideError,
    onError: () => showError(t('quota.rule.enableFailed')),
  });
  return () => mutate();
}
