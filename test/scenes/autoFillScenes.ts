import { getLocalName } from '../../src/engine/formatting/localNames';
import type { PreviewApp } from '../browser/previewApp';
import { buildRule, buildSquad } from '../builders';
import { buildSnapshotWithoutLineup } from '../fixtures/snapshotWithoutLineup';
import { buildClubSquad, getRealSnapshot } from '../seedDatabase';
import type { Scene } from './scene';

async function openAutoFill(app: PreviewApp, squadName: string) {
  await app.tapControl(squadName);
  await app.tapControl(app.t('editor.toolbar.autoFill'));
}

async function tapCatalogRow(app: PreviewApp, clubOrCompetitionId: string) {
  const { competitions, clubs } = getRealSnapshot();
  const entry = [...competitions, ...clubs].find(({ id }) => id === clubOrCompetitionId);
  await app.tapControl(new RegExp(`^${getLocalName(entry, app.language)}`));
}

export const autoFillScenes: Record<string, Scene> = {
  'auto-fill from a club': async ({ app, visitState }) => {
    const squad = buildClubSquad('arsenal', { foreignRule: buildRule() });
    await app.open({ squads: [squad] });
    await openAutoFill(app, squad.name);
    await visitState('auto-fill-competitions');

    await tapCatalogRow(app, 'super-lig');
    await visitState('auto-fill-clubs');
    await tapCatalogRow(app, 'galatasaray');
    await app.tapControl(app.t('autoFill.preview.replace'));
    await visitState('auto-fill-rule-question');
    await app.page.keyboard.press('Escape');
    await app.tapControl(app.t('common.back'));
    await app.tapControl(app.t('common.back'));

    const searchField = app.getControl(app.t('autoFill.searchTeams'), 'searchbox');
    await searchField.fill('zzz');
    await visitState('auto-fill-no-results');
    await searchField.fill('al');
    await visitState('auto-fill-search');
    await searchField.fill('liverpool');
    await tapCatalogRow(app, 'liverpool');
    await visitState('auto-fill-preview');
  },

  'auto-fill from a club without a line-up': async ({ app, visitState }) => {
    const squad = buildSquad();
    const snapshot = buildSnapshotWithoutLineup();
    await app.open({ squads: [squad], snapshot });
    await openAutoFill(app, squad.name);
    await app.getControl(app.t('autoFill.searchTeams'), 'searchbox').fill('harbour');
    await app.tapControl(/^Harbour Athletic,/);
    await visitState('auto-fill-no-lineup');
    await app.tapControl(app.t('autoFill.noLineup.suggest'));
    await visitState('auto-fill-suggested');
    await app.tapControl(app.t('common.back'));
    await app.tapControl(/^Harbour Athletic,/);
    await app.tapControl(app.t('autoFill.noLineup.addToBench', { count: snapshot.players.length }));
    await visitState('auto-fill-empty-slots');
  },

  'auto-fill without a database': async ({ app, visitState }) => {
    const squad = buildSquad();
    await app.open({ squads: [squad], hasDatabase: false, device: { isOffline: true } });
    await openAutoFill(app, squad.name);
    await visitState('auto-fill-not-downloaded');

    // The request gets no response, so the download stays in progress.
    await app.page.route('**/db/version', () => undefined);
    await app.setDeviceSwitches({ isOffline: false });
    await app.tapControl(app.t('common.retry'));
    await visitState('auto-fill-downloading');
  },
};
