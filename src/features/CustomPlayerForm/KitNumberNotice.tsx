import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../design-system';
import { parseKitNumber } from '../../engine/player/kitNumber';
import { findFreeKitNumber, findKitNumberHolder } from '../../engine/squad/kitNumbers';
import { useFormatters } from '../../i18n/useFormatters';
import type { Lineup, SquadMember } from '../../types/squad';
import type { PlayerFormValues } from './formValues';

/** The squad whose kit numbers apply to the form's player. */
export interface Membership {
  lineup: Lineup;
  /** Null for a player who joins on save. */
  member: SquadMember | null;
}

/** Describes the result of a save when another member has the typed kit number. */
export function KitNumberNotice({
  control,
  lineup,
  member,
}: Membership & { control: Control<PlayerFormValues> }): ReactElement | null {
  const { t } = useTranslation();
  const { getShortName } = useFormatters();
  const [kitNumberText, position] = useWatch({ control, name: ['kitNumber', 'position'] });
  const kitNumber = parseKitNumber(kitNumberText);
  const holder = findKitNumberHolder(lineup, kitNumber);
  if (!holder || member?.kitNumber === kitNumber) {
    return null;
  }

  function getMessage(): string | undefined {
    if (member) {
      return t('editor.shirt.swapOnSave');
    }
    const freeKitNumber = findFreeKitNumber(lineup, { kitNumber, position });
    return freeKitNumber === null
      ? undefined
      : t('editor.shirt.newcomerNumber', { number: freeKitNumber });
  }

  return (
    <Banner
      tone="notice"
      title={t('editor.shirt.numberTaken', {
        name: getShortName(holder.player),
        number: kitNumber,
      })}
      message={getMessage()}
    />
  );
}
