import { useTranslation } from 'react-i18next';

import { useBlockTaps } from '../../design-system';
import { setMemberStatus } from '../../engine/squad/memberEdits';
import { benchPlayer } from '../../engine/squad/slotEdits';
import { cancelDeparture } from '../../engine/transfer/transferEdits';
import { useShowSquadToast } from '../../features/SquadToast/useShowSquadToast';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import type { SquadMember } from '../../types/squad';
import type { MemberAction } from './listItems';

/** Returns the handler of a row's button. */
export function useMemberAction(
  squadId: string,
): (action: MemberAction, member: SquadMember) => void {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const editSquad = useEditSquad(squadId);
  const showSquadToast = useShowSquadToast();
  const blockTaps = useBlockTaps();
  return (action, { player, status }) => {
    // The row moves to another group, so a second tap would press the next player's button.
    blockTaps();
    if (action === 'bench') {
      editSquad((squad) => benchPlayer(squad, player.id));
    } else if (action === 'keep') {
      editSquad((squad) =>
        status === 'outgoing'
          ? cancelDeparture(squad, player.id)
          : setMemberStatus(squad, player.id, 'none'),
      );
    } else {
      editSquad((squad) => setMemberStatus(squad, player.id, 'outgoing'));
      showSquadToast(squadId, t('quota.page.released', { name: getName(player) }));
    }
  };
}
