import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../design-system';
import { parseKitNumber } from '../../engine/player/kitNumber';
import { findKitNumberSwap } from '../../engine/squad/kitNumbers';
import { useFormatters } from '../../i18n/useFormatters';
import type { Lineup, SquadMember } from '../../types/squad';
import type { PlayerFormValues } from './formValues';

/** The squad whose numbers apply, and the edited player as its member. */
export interface Membership {
  lineup: Lineup;
  member: SquadMember;
}

/** Warns that saving swaps the typed number with the member who has it. */
export function KitNumberNotice({
  control,
  lineup,
  member,
}: Membership & { control: Control<PlayerFormValues> }): ReactElement | null {
  const { t } = useTranslation();
  const { getShortName } = useFormatters();
  const kitNumber = parseKitNumber(useWatch({ control, name: 'kitNumber' }));
  const swap = findKitNumberSwap(lineup, member, kitNumber);
  return (
    swap && (
      <Banner
        tone="notice"
        icon="replace"
        title={t('editor.shirt.numberTaken', {
          name: getShortName(swap.holder.player),
          number: kitNumber,
        })}
        message={t('editor.shirt.swapOnSave')}
      />
    )
  );
}
