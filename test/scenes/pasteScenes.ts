import { MAX_TEXT_LENGTH } from '../../src/engine/import/parseTeamList';
import type { PreviewApp } from '../browser/previewApp';
import { buildRule, buildSquad } from '../builders';
import { SUNDAY_LEAGUE_LIST } from '../fixtures/teamLists';
import { buildClubSquad } from '../seedDatabase';
import type { Scene } from './scene';

const MIXED_LIST = `1 Uğurcan (GK)
Sallai, Silva, Abdulkerim
34 Torriera (c), 27 Sam Whitlow
Lemina, Sane, İlkay, Barış, Osimhen, Osimhen
Kick-off 20:00`;

async function checkList(app: PreviewApp, text: string) {
  await app.getControl(app.t('paste.field'), 'textbox').fill(text);
  await app.tapControl(app.t('paste.check'));
}

export const pasteScenes: Record<string, Scene> = {
  'paste list': async ({ app, visitState }) => {
    const squad = buildClubSquad('galatasaray');
    await app.open({ squads: [squad] });
    await app.tapControl(app.t('paste.open'));
    await visitState('paste-empty');
    // Trailing spaces exceed the limit without scrolling any text out of the field.
    await checkList(app, 'Al Moss'.padEnd(MAX_TEXT_LENGTH + 1));
    await visitState('paste-too-long');

    await checkList(app, MIXED_LIST);
    const chooseLabel = app.t('paste.review.chooseNext', { count: 1 });
    await app.getControl(chooseLabel).waitFor();
    await visitState('paste-review');
    await app.tapControl(`${app.t('paste.review.target')}, ${app.t('squads.new')}`);
    await app.tapControl(squad.name, 'radio');
    await app.tapControl(app.t('paste.review.replace'), 'radio');
    await visitState('paste-review-replace');
    await app.tapControl(chooseLabel);
    await visitState('paste-choice');
    await app.tapControl(app.t('paste.choice.skip'));
    await app.getControl(app.t('paste.review.fillByRole'), 'radio').scrollIntoViewIfNeeded();
    await visitState('paste-review-options');
  },

  'paste amateurs': async ({ app, visitState }) => {
    const squad = buildSquad({ foreignRule: buildRule({ homeNation: 'ENG' }) });
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await visitState('paste-empty-pitch');
    await app.tapControl(app.t('paste.title'));
    await checkList(app, SUNDAY_LEAGUE_LIST);
    const useLabel = app.t('paste.review.use', { count: 16 });
    await app.getControl(useLabel).waitFor();
    await visitState('paste-review-amateurs');
    await app.tapControl(useLabel);
    await visitState('paste-applied');
    await app.page
      .getByText(app.t('paste.review.done', { count: 16 }))
      .waitFor({ state: 'hidden' });
    await app.page.getByTestId('quota-chip').tap();
    await visitState('paste-unknown-nationality');
    await app.tapControl(app.t('quota.unknown.action'));
    await visitState('paste-set-nationality');
  },
};
