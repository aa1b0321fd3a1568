import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnnouncedBanner } from '../../design-system';

interface SheetDiscardGuard {
  /** The sheet's form calls it on mount and on each change. */
  setIsDirty: (isDirty: boolean) => void;
  /** For the sheet's onClose. Shows discardBanner instead of closing while the form is dirty. */
  requestClose: () => void;
  /** Closes without a confirmation, such as after a save. */
  closeSheet: () => void;
  /** For the sheet's footer. A dialog would unmount the form, since one modal shows at a time. */
  discardBanner: ReactNode;
}

export function useSheetDiscardGuard(onClose: () => void): SheetDiscardGuard {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    onClose();
  }

  return {
    setIsDirty,
    requestClose: isDirty ? () => setIsConfirming(true) : closeSheet,
    closeSheet,
    discardBanner: isDirty && isConfirming && (
      <AnnouncedBanner
        tone="notice"
        title={t('common.discard.title')}
        action={{ label: t('common.discard.cancel'), onPress: () => setIsConfirming(false) }}
        secondaryAction={{ label: t('common.discard.confirm'), onPress: closeSheet }}
      />
    ),
  };
}
