import { buildSampleSquads } from './sampleSquads';
import type { Scene } from './scene';

const SWIPE_DISTANCE = 150;

export const squadsScenes: Record<string, Scene> = {
  async 'squads empty'({ app, visitState }) {
    await app.open();
    await visitState('squads-empty');
    await app.tapControl(app.t('squads.new'));
    await visitState('squads-new');
    await app.getControl(app.t('squads.name'), 'textbox').fill('');
    await visitState('squads-new-invalid');
  },

  async 'squads new from a team'({ app, visitState }) {
    await app.open();
    await app.tapControl(app.t('squads.new'));
    await app.tapControl(app.t('squads.start.allFormations'));
    await app.getControl('4-3-3', 'radio').scrollIntoViewIfNeeded();
    await visitState('squads-new-formations');
    await app.tapControl(app.t('squads.start.allCompetitions'));
    await visitState('squads-new-competitions');
    await app.tapControl(new RegExp(`^${app.t('autoFill.nationalTeams')},`));
    await visitState('squads-new-national-teams');
    await app.tapControl(app.t('common.back'));
    await app.tapControl(app.t('common.back'));
    await app.getControl(app.t('autoFill.searchTeams'), 'searchbox').fill('ar');
    await visitState('squads-new-search');
    await app.getControl(app.t('autoFill.searchTeams'), 'searchbox').fill('albiceleste');
    await app.tapControl(new RegExp(app.t('autoFill.nationalTeam')));
    await visitState('squads-new-preview');
    await app.tapControl(app.t('squads.create'));
    await app.getControl(app.t('editor.toolbar.share')).waitFor();
    await visitState('squads-new-created');
  },

  async 'squads new without a database'({ app, visitState }) {
    await app.open({ hasDatabase: false, device: { isOffline: true } });
    await app.tapControl(app.t('squads.new'));
    await visitState('squads-new-not-downloaded');
  },

  async 'squads list'({ app, visitState }) {
    const squads = buildSampleSquads();
    const optionsLabel = app.t('squads.actionsFor', { name: squads[0].name });
    await app.open({ squads });
    await visitState('squads-list');
    await app.tapControl(optionsLabel);
    await visitState('squads-options');
    await app.tapControl(app.t('squads.rename'));
    await app.getControl(app.t('squads.name'), 'textbox').waitFor();
    await visitState('squads-rename');
    await app.tapControl(app.t('common.close'));
    await app.tapControl(optionsLabel);
    await app.tapControl(app.t('common.delete'));
    await app.getControl(app.t('common.cancel')).waitFor();
    await visitState('squads-delete');
  },

  async 'squads swipe'({ app, visitState }) {
    const squads = buildSampleSquads();
    await app.open({ squads });
    const card = app.getControl(squads[0].name);
    const { x, y, width, height } = await card.boundingBox();
    const isRightToLeft = await card.evaluate(
      (element) => getComputedStyle(element).direction === 'rtl',
    );
    await app.dragTo(card, {
      x: x + width / 2 + (isRightToLeft ? SWIPE_DISTANCE : -SWIPE_DISTANCE),
      y: y + height / 2,
    });
    await app.getControl(app.t('squads.duplicate')).waitFor();
    await visitState('squads-swipe', '[data-testid="swipe-actions"]');
  },
};
