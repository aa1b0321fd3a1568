import { SUSPENDED_ENTITLEMENT } from '../../dev/fakes/createFakeBilling';
import type { PreviewApp } from '../browser/previewApp';
import { buildSampleSquads } from './sampleSquads';
import type { Scene } from './scene';

/** Longer than a scene, so that the billing call stays pending. */
const UNRESOLVED_DELAY_MS = 600_000;

async function scrollTextIntoView(app: PreviewApp, text: string) {
  await app.page.getByText(text, { exact: true }).last().scrollIntoViewIfNeeded();
}

export const proScenes: Record<string, Scene> = {
  async 'pro paywall'({ app, visitState }) {
    await app.open({ squads: buildSampleSquads(), device: { isHouseAd: true } });
    await visitState('pro-banner');
    await app.tapControl(app.t('squads.new'));
    await app.getControl(app.t('pro.purchase')).waitFor();
    await visitState('pro-paywall');
    for (const outcome of ['failed', 'timedOut', 'pending'] as const) {
      await app.setBillingSwitches({ purchaseOutcome: outcome });
      await app.tapControl(app.t('pro.purchase'));
      await scrollTextIntoView(app, app.t(`pro.notice.${outcome}.title`));
      await visitState(`pro-paywall-${outcome}`);
    }
    await app.tapControl(app.t('pro.restore'));
    await scrollTextIntoView(app, app.t('pro.notice.nothingToRestore.title'));
    await visitState('pro-paywall-nothing-to-restore');
    for (const legalDocument of ['terms', 'privacy'] as const) {
      await app.tapControl(app.t(`pro.${legalDocument}.link`));
      await visitState(`pro-${legalDocument}`);
      await app.tapControl(app.t('common.back'));
    }
    await app.setBillingSwitches({ delayMs: UNRESOLVED_DELAY_MS });
    await app.tapControl(app.t('pro.purchase'));
    await visitState('pro-paywall-purchasing');
  },

  async 'pro store unreachable'({ app, visitState }) {
    await app.open({ billing: { isReachable: false } });
    await app.tapControl(app.t('squads.settings'));
    await app.tapControl(app.t('settings.database.refresh'));
    await scrollTextIntoView(app, app.t('pro.notice.unreachable.title'));
    await visitState('pro-paywall-unreachable');
    await app.setBillingSwitches({ delayMs: UNRESOLVED_DELAY_MS });
    await app.tapControl(app.t('common.retry'));
    await visitState('pro-paywall-loading');
  },

  async 'pro suspended'({ app, visitState }) {
    await app.open({ billing: { entitlement: SUSPENDED_ENTITLEMENT } });
    await app.tapControl(app.t('squads.settings'));
    await scrollTextIntoView(app, app.t('pro.notice.suspended.title'));
    await visitState('settings-suspended');
    await app.tapControl(app.t('settings.database.refresh'));
    await app.getControl(app.t('pro.purchase')).scrollIntoViewIfNeeded();
    await visitState('pro-paywall-suspended');
  },

  async 'pro interstitial'({ app, visitState }) {
    const squads = buildSampleSquads();
    await app.open({ squads, device: { isHouseAd: true } });
    await app.page.evaluate(() => localStorage.setItem('exportCount', '2'));
    await app.tapControl(squads[0].name);
    await app.tapControl(app.t('editor.toolbar.share'));
    await app.tapControl(app.t('composer.saveToPhotos'));
    await app.getControl(app.t('pro.promotion.action')).waitFor();
    await visitState('pro-interstitial');
  },
};
