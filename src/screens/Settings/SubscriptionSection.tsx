import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Divider, Icon, ICON_SIZES, ListRow } from '../../design-system';
import { useProStore } from '../../store/StoreProvider';
import { BillingNotice } from '../../features/Billing/BillingNotice';
import { useBillingStatus } from '../../features/Billing/useBillingStatus';
import { SettingsSection } from './SettingsSection';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const restorePurchases = useProStore((state) => state.restorePurchases);
  const manageSubscription = useProStore((state) => state.manageSubscription);
  const { isBusy, outcome } = useBillingStatus();

  // Above the rows, so that it is in view when they are at the bottom of the screen.
  const banner = (
    <>
      {isBusy && <Banner tone="info" icon="pending" title={t('pro.waitingForStore')} />}
      <BillingNotice outcome={outcome} />
    </>
  );

  return (
    <SettingsSection title={t('settings.subscription.title')} banner={banner}>
      <ListRow
        icon="restore"
        title={t('settings.subscription.restore')}
        isDisabled={isBusy}
        onPress={() => void restorePurchases()}
      />
      <Divider />
      <ListRow
        icon="subscription"
        title={t('settings.subscription.manage')}
        trailing={<Icon name="external" size={ICON_SIZES.md} color="textSubtle" />}
        isDisabled={isBusy}
        onPress={() => void manageSubscription()}
      />
    </SettingsSection>
  );
}
