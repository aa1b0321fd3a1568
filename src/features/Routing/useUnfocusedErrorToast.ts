import { useShowToast } from '../../design-system';
import { useAppNavigation } from './useAppNavigation';

/**
 * Shows an error toast only while the screen is unfocused. A focused screen shows its own banner.
 */
export function useUnfocusedErrorToast(): (title: string) => void {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  return (title) => {
    if (!navigation.isFocused()) {
      showToast({ tone: 'error', title });
    }
  };
}
