import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, IconButton } from '../../design-system';
import { useGoBack } from './useAppNavigation';

interface ScreenHeaderProps {
  title: string;
  /** 'close' suits a screen that slides up from the bottom. */
  exit?: 'back' | 'close';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, exit = 'back', trailing }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Header
      title={title}
      leading={<IconButton icon={exit} label={t(`common.${exit}`)} onPress={goBack} />}
      trailing={trailing}
    />
  );
}
