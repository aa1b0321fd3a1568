import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, IconButton } from '../../design-system';
import { useGoBack } from './useAppNavigation';

interface ScreenHeaderProps {
  title: string;
  keepsTitleCase?: boolean;
  /** Use 'close' for a screen that slides up from the bottom. */
  exit?: 'back' | 'close';
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  keepsTitleCase,
  exit = 'back',
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Header
      title={title}
      keepsTitleCase={keepsTitleCase}
      leading={<IconButton icon={exit} label={t(`common.${exit}`)} onPress={goBack} />}
      trailing={trailing}
    />
  );
}
