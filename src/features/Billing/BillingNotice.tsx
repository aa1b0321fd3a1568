import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingOutcome } from '../../store/proStore';
import { useProStore } from '../../store/StoreProvider';
import { AnnouncedBanner } from '../../design-system';

type NoticeOutcome = Exclude<BillingOutcome, 'purchased' | 'cancelled'>;
type BannerProps = ComponentProps<typeof AnnouncedBanner>;

export const NOTICE_STYLES: Record<NoticeOutcome, Pick<BannerProps, 'tone' | 'icon'>> = {
  pending: { tone: 'notice', icon: 'pending' },
  suspended: { tone: 'notice', icon: 'pending' },
  failed: { tone: 'error' },
  timedOut: { tone: 'error' },
  restored: { tone: 'success' },
  nothingToRestore: { tone: 'notice' },
  unreachable: { tone: 'error', icon: 'offline' },
};

/** The outcomes 'purchased' and 'cancelled' have no notice. */
export function hasNotice(outcome: BillingOutcome | null): outcome is NoticeOutcome {
  return outcome !== null && outcome !== 'purchased' && outcome !== 'cancelled';
}

export function BillingNotice({
  outcome,
}: {
  outcome: BillingOutcome | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const manageSubscription = useProStore((state) => state.manageSubscription);
  if (!hasNotice(outcome)) {
    return null;
  }
  return (
    <AnnouncedBanner
      {...NOTICE_STYLES[outcome]}
      title={t(`pro.notice.${outcome}.title`)}
      message={t(`pro.notice.${outcome}.message`)}
      action={
        outcome === 'suspended'
          ? { label: t('settings.subscription.manage'), onPress: () => void manageSubscription() }
          : undefined
      }
    />
  );
}
