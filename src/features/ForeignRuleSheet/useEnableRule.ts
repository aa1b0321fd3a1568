import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../design-system';
import { findMostCommonClubId } from '../../engine/quota/defaultRule';
import { enableRule } from '../../engine/quota/ruleEdits';
import { useAppStores } from '../../store/StoreProvider';
import { useEditSquad, useSquad } from '../../store/useSquad';

/** The first switch-on reads the squad's most common club, whose nation selects the preset. */
export function useEnableRule(squadId: string, undoGroupId?: string): () => void {
  const { t } = useTranslation();
  const { catalogRepository, services } = useAppStores();
  const squad = useSquad(squadId);
  const editSquad = useEditSquad(squadId, undoGroupId);
  const showToast = useShowToast();
  const { mutate } = useMutation({
    async mutationFn() {
      const clubId = squad.foreignRule ? null : findMostCommonClubId(squad);
      const club = clubId === null ? null : await catalogRepository.findClub(clubId);
      editSquad((latest) =>
        enableRule(latest, {
          clubNation: club?.countryCode ?? null,
          regionCode: services.deviceLocale.regionCode,
        }),
      );
    },
    onError: () => showToast({ tone: 'error', title: t('quota.rule.enableFailed') }),
  });
  return () => mutate();
}
