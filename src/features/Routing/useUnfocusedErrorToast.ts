import { useShowToast } from '../../design-system';
import { useAppNavigation } from './useAppNavigation';

/** Shows a failure as a toast once the screen, whose own banner would show it, has been left. */
export function useUnfocusedErrorToast(): (title: string) => void {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return (title) => {
    if (!navigation.isFocused()) {
      showToast({ tone: 'error', title });
    }
  };
}
