import type { PreviewApp } from '../browser/previewApp';
import { buildNextSnapshot, NEXT_VERSION } from '../proFixtures';
import { buildClubSquad, getRealSnapshot } from '../seedDatabase';
import type { Scene } from './scene';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

async function scrollToText(app: PreviewApp, text: string) {
  await app.page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Matches the label of a row, which continues with the row's current value. */
function createRowLabelPattern(title: string) {
  return new RegExp(`^${title},`);
}

export const settingsScenes: Record<string, Scene> = {
  async 'settings free'({ app, visitState }) {
    await app.open();
    await app.tapControl(app.t('squads.settings'));
    await visitState('settings-free');
    await app.tapControl(createRowLabelPattern(app.t('settings.language')));
    await visitState('settings-language');
    await app.tapControl(app.t('common.close'));
    await app.tapControl(createRowLabelPattern(app.t('settings.currency.title')));
    const searchField = app.getControl(app.t('settings.currency.search'), 'searchbox');
    await searchField.waitFor();
    await visitState('settings-currency');
    await searchField.fill('qqq');
    await visitState('settings-currency-empty');
    await app.tapControl(app.t('common.close'));
    await app.setDeviceSwitches({ isStorageFull: true });
    await app.tapControl(app.t('settings.units.imperial'), 'radio');
    await visitState('settings-save-failed');
    await app.setDeviceSwitches({ isStorageFull: false });
    await app.tapControl(app.t('common.retry'));
    await scrollToText(app, app.t('settings.database.size'));
    await visitState('settings-database');
    await app.tapControl(app.t('settings.subscription.restore'));
    await scrollToText(app, app.t('pro.notice.nothingToRestore.title'));
    await visitState('settings-nothing-to-restore');
    await app.tapControl(app.t('settings.licenses.title'));
    await visitState('settings-licenses');
    await app.tapControl(/^Barlow,/);
    await visitState('settings-license-text');
  },

  async 'settings pro'({ app, visitState }) {
    const refreshLabel = app.t('settings.database.refresh');
    await app.open({
      billing: { entitlement: { isPro: true, expiresAt: '2099-09-30T12:00:00.000Z' } },
      device: { isOffline: true },
    });
    await app.tapControl(app.t('squads.settings'));
    await visitState('settings-pro');
    await app.tapControl(refreshLabel);
    await scrollToText(app, app.t('settings.database.failed'));
    await visitState('settings-refresh-offline');

    await app.setDeviceSwitches({ isOffline: false });
    let { version } = getRealSnapshot().dbMeta;
    await app.page.route('**/db/version', (route) =>
      route.fulfill({ headers: CORS_HEADERS, json: { version, sizeBytes: 1000 } }),
    );
    await app.tapControl(refreshLabel);
    await scrollToText(app, app.t('settings.database.upToDate'));
    await visitState('settings-refresh-up-to-date');

    version = 'next';
    // The request gets no response, so the download stays in progress.
    await app.page.route('**/db/snapshot?*', () => undefined);
    await app.tapControl(refreshLabel);
    await visitState('settings-refresh-downloading');
  },

  async 'settings dropped player'({ app, visitState }) {
    const squad = buildClubSquad('galatasaray');
    const body = JSON.stringify(buildNextSnapshot(squad.benchPlayerIds[0]));
    await app.open({ squads: [squad], isPro: true });
    await app.page.route('**/db/version', (route) =>
      route.fulfill({ headers: CORS_HEADERS, json: { version: NEXT_VERSION, sizeBytes: 1000 } }),
    );
    await app.page.route('**/db/snapshot?*', (route) =>
      route.fulfill({ headers: CORS_HEADERS, body }),
    );
    await app.tapControl(app.t('squads.settings'));
    await app.tapControl(app.t('settings.database.refresh'));
    await scrollToText(app, app.t('settings.database.updated'));
    await visitState('settings-refresh-dropped');
  },

  async 'settings without database'({ app, visitState }) {
    await app.open({ hasDatabase: false, device: { isOffline: true } });
    await app.tapControl(app.t('squads.settings'));
    await scrollToText(app, app.t('database.notDownloaded'));
    await visitState('settings-no-database');
  },
};
