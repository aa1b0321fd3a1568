import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Divider, Icon, ListRow } from '../../design-system';
import { useProStore, useServices } from '../../store/StoreProvider';
import { BillingNotice, type BillingOutcome } from '../../features/Billing/BillingNotice';
import { useBillingAction } from '../../features/Billing/useBillingAction';
import { SettingsSection } from './SettingsSection';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const restorePurchases = useProStore((state) => state.restorePurchases);

  function manageSubscription(): Promise<BillingOutcome | undefined> {
    return billing.manage().then(
      () => undefined,
      () => 'unreachable',
    );
  }

  const { runAction, isPending, outcome } = useBillingAction((request: 'restore' | 'manage') =>
    request === 'restore' ? restorePurchases() : manageSubscription(),
  );

  return (
    <>
      {/* Above the rows, so that it is in view when they are at the bottom of the screen. */}
      {isPending && <Banner tone="info" icon="pending" title={t('pro.waitingForStore')} />}
      <BillingNotice outcome={outcome} />
      <SettingsSection title={t('settings.subscription.title')}>
        <ListRow
          icon="restore"
          title={t('settings.subscription.restore')}
          isDisabled={isPending}
          onPress={() => runAction('restore')}
        />
        <Divider />
        <ListRow
          icon="subscription"
          title={t('settings.subscription.manage')}
          trailing={<Icon name="external" size={18} color="textSubtle" />}
          isDisabled={isPending}
          onPress={() => runAction('manage')}
        />
      </SettingsSection>
    </>
  );
}
