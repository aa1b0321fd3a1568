import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../design-system';
import { findMostCommonClubId } from '../../engine/quota/defaultRule';
import { enableRule } from '../../engine/quota/ruleEdits';
import { useFetchClub } from '../../store/queries/useFetchClub';
import { useServices } from '../../store/StoreProvider';
import { useEditSquad, useSquad } from '../../store/useSquad';

/** For a squad without a rule, the nation of its most common club selects the preset. */
export function useEnableRule(squadId: string, undoGroupId?: string): () => void {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const fetchClub = useFetchClub();
  const squad = useSquad(squadId);
  const editSquad = useEditSquad(squadId, undoGroupId);
  const showToast = useShowToast();
  const { mutate } = useMutation({
    async mutationFn() {
      const clubId = squad.foreignRule ? null : findMostCommonClubId(squad);
      const club = clubId === null ? null : await fetchClub(clubId);
      editSquad((latest) =>
        enableRule(latest, {
          clubNation: club?.countryCode ?? null,
          regionCode: deviceLocale.regionCode,
        }),
      );
    },
    onError: () => showToast({ tone: 'error', title: t('quota.rule.enableFailed') }),
  });
  return () => mutate();
}
