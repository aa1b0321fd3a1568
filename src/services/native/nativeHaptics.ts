import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../haptics';

export const nativeHaptics: Haptics = {
  playFeedback: (kind) => trigger(kind === 'impact' ? 'impactMedium' : 'selection'),
};
