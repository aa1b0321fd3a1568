import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../design-system';

export function RuleOffState({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="quota" title={t('quota.rule.offTitle')} message={t('quota.rule.offMessage')}>
      {children}
    </EmptyState>
  );
}
