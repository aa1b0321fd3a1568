import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreOutcome } from '../../store/proStore';
import type { PurchaseResult } from '../../types/billing';
import { AnnouncedBanner } from '../../design-system';

export type BillingOutcome = PurchaseResult['outcome'] | RestoreOutcome;

type NoticeOutcome = Exclude<BillingOutcome, 'purchased' | 'cancelled'>;
type BannerProps = ComponentProps<typeof AnnouncedBanner>;

const NOTICE_STYLES: Record<NoticeOutcome, Pick<BannerProps, 'tone' | 'icon'>> = {
  pending: { tone: 'notice', icon: 'pending' },
  failed: { tone: 'error' },
  timedOut: { tone: 'error' },
  restored: { tone: 'success' },
  nothingToRestore: { tone: 'notice' },
  unreachable: { tone: 'error', icon: 'offline' },
};

/** Explains a store outcome. A completed or cancelled purchase needs no explanation. */
export function BillingNotice({ outcome }: { outcome?: BillingOutcome }): ReactElement | null {
  const { t } = useTranslation();
  if (outcome === undefined || outcome === 'purchased' || outcome === 'cancelled') {
    return null;
  }
  return (
    <AnnouncedBanner
      {...NOTICE_STYLES[outcome]}
      title={t(`pro.notice.${outcome}.title`)}
      message={t(`pro.notice.${outcome}.message`)}
    />
  );
}
