import { benchPlayer } from '../../src/engine/squad/slotEdits';
import { getStarters } from '../../src/engine/squad/selectors';
import type { PreviewApp } from '../browser/previewApp';
import { buildPlayer, buildRule, buildSquad } from '../builders';
import { buildClubSquad } from '../seedDatabase';
import type { Scene } from './scene';

const CUSTOM_PLAYER = buildPlayer({
  id: 'custom:1',
  source: 'custom',
  name: 'Marco van der Berg',
  shortName: 'van der Berg',
  nationalityCode: 'NLD',
  birthDate: '2004-03-09',
  heightCm: null,
  marketValue: null,
  kitNumber: 14,
});

function getSearchField(app: PreviewApp) {
  return app.getControl(app.t('players.picker.search'), 'searchbox');
}

export const playersScenes: Record<string, Scene> = {
  'players picker': async ({ app, visitState }) => {
    const clubSquad = buildClubSquad('arsenal', { foreignRule: buildRule() });
    const squad = benchPlayer(clubSquad, getStarters(clubSquad)[2].player.id);
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.page.getByTestId('slot-LCB').tap();
    await visitState('players-picker-slot');
    await getSearchField(app).fill('mar');
    await app.tapControl(app.t('common.positionName.DF'), 'checkbox');
    await visitState('players-picker-search');
    await getSearchField(app).fill('Zinedine Zidane');
    await visitState('players-picker-no-filter-results');
    await app.tapControl(app.t('players.filters.clear'));
    await visitState('players-picker-no-results');
    await getSearchField(app).fill('kane');
    await app.page
      .getByText(app.t('players.picker.section.near'), { exact: false })
      .waitFor({ state: 'attached' });
    await visitState('players-picker-near');
    await getSearchField(app).fill('');
    await app.tapControl(app.t('players.filters.title'));
    await app.tapControl(app.t('players.filters.maxAge', { age: 23 }), 'radio');
    await visitState('players-picker-filters');
    await app.tapControl(app.t('common.done'));
    await visitState('players-picker-filtered');
    await app.tapControl(app.t('players.filters.all'), 'checkbox');
    await app.tapControl(app.t('common.close'));

    await app.tapControl(app.t('editor.bench.add'));
    await app.tapControl(/^Erling Haaland,/);
    await visitState('players-picker-bench');
    await app.tapControl(app.t('common.done'));

    await app.page.getByTestId('slot-GK').tap();
    await app.tapControl(app.t('editor.member.replace'));
    await visitState('players-picker-replace');
  },

  'players next slot': async ({ app, visitState }) => {
    const squad = buildSquad();
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.page.getByTestId('slot-ST').tap();
    await app.tapControl(/^Erling Haaland,/);
    await visitState('players-picker-next-slot');
  },

  'players form': async ({ app, visitState }) => {
    const squad = buildSquad({ starters: [null, CUSTOM_PLAYER] });
    const getField = (label: string) => app.getControl(label, 'textbox');
    await app.open({ squads: [squad], hasDatabase: false, device: { isOffline: true } });
    await app.tapControl(squad.name);
    await app.page.getByTestId('slot-ST').tap();
    await visitState('players-picker-not-downloaded');
    await getSearchField(app).fill('Saka');
    await visitState('players-picker-not-downloaded-no-results');
    await getSearchField(app).fill('');

    await app.tapControl(app.t('players.row.edit', { name: CUSTOM_PLAYER.name }));
    await visitState('players-edit');
    await app.tapControl(app.t('players.delete.action'));
    await visitState('players-delete');
    await app.tapControl(app.t('common.cancel'));
    await app.tapControl(app.t('common.close'));

    await app.tapControl(app.t('players.picker.addCustom'));
    await visitState('players-new');
    await getField(app.t('players.form.kitNumber')).fill('100');
    await app.tapControl(app.t('common.save'));
    await visitState('players-new-errors');

    await getField(app.t('players.form.name')).fill('Deniz Yılmaz');
    await getField(app.t('players.form.kitNumber')).fill('9');
    await app.page.getByRole('button', { name: `${app.t('players.form.nationality')},` }).tap();
    await visitState('players-nations');
    await app.tapControl(app.t('common.close'));
    await app.page.getByRole('button', { name: `${app.t('players.form.birthDate')},` }).tap();
    await visitState('players-birth-date');
    await app.tapControl(app.t('players.date.confirm'));

    await app.setDeviceSwitches({ isStorageFull: true });
    await app.tapControl(app.t('common.save'));
    await visitState('players-save-failed');
  },
};
