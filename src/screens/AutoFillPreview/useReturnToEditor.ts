import type { SquadEdit } from '../../store/squadsStore';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useEditSquad } from '../../store/useSquad';

/** The returned function applies `edit` as one undo step. Only its first call has an effect. */
export function useReturnToEditor(squadId: string): (edit?: SquadEdit) => void {
  const navigation = useAppNavigation();
  const editSquad = useEditSquad(squadId);
  return (edit) => {
    if (!navigation.isFocused()) {
      return;
    }
    if (edit) {
      editSquad(edit);
    }
    navigation.popTo('SquadEditor', { squadId });
  };
}
