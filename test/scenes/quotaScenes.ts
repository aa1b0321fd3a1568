import { updateRule } from '../../src/engine/quota/ruleEdits';
import {
  addPlayerToBench,
  setMemberCountAs,
  setMemberStatus,
} from '../../src/engine/squad/memberEdits';
import { buildPlayer, buildRule, buildSquad } from '../builders';
import { buildClubSquad } from '../seedDatabase';
import type { Scene } from './scene';
import { scrollListTo } from './scrollListTo';

export const quotaScenes: Record<string, Scene> = {
  async 'quota rule sheet'({ app, visitState }) {
    const squad = buildClubSquad('galatasaray');
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.tapControl(app.t('editor.toolbar.foreignRule'));
    await visitState('quota-rule-on');
    await app.tapControl(app.t('quota.rule.switch'), 'switch');
    await visitState('quota-rule-off');
    await app.tapControl(app.t('quota.rule.switch'), 'switch');
    await app.tapControl(new RegExp(`^${app.t('quota.rule.homeNation')},`));
    await visitState('quota-rule-nations');
    await app.tapControl(app.t('common.close'));
    await app.tapControl(
      app.t('quota.stepper.increase', { label: app.t('quota.rule.foreignMax') }),
    );
    await app.tapControl(new RegExp(`^${app.t('quota.rule.threshold')},`));
    await visitState('quota-rule-threshold');
  },

  async 'quota rule presets and more limits'({ app, visitState }) {
    const squad = buildClubSquad('arsenal');
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await visitState('quota-editor-home-grown');
    await app.tapControl(app.t('editor.toolbar.foreignRule'));
    await visitState('quota-rule-home-grown');
    await app.tapControl(new RegExp(`^${app.t('quota.rule.presets')},`));
    await visitState('quota-rule-presets');
    await app.getControl(app.t('quota.rule.searchLeagues'), 'searchbox').fill('j1');
    await app.tapControl(new RegExp(app.t('quota.league.j1League')), 'radio');
    await app.tapControl(new RegExp(`^${app.t('quota.rule.moreLimits')}`));
    await visitState('quota-rule-more-limits');
    await app.getControl(app.t('quota.term.nonEu'), 'radio').scrollIntoViewIfNeeded();
    await visitState('quota-rule-exempt-groups');
    await app.tapControl(new RegExp(`^${app.t('quota.rule.exemptOneByOne')},`));
    await visitState('quota-rule-exempt-nations');
  },

  async 'quota page and image with non-EU places'({ app, visitState }) {
    const squad = buildClubSquad('barcelona');
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.page.getByTestId('quota-chip').tap();
    await visitState('quota-page-non-eu');
    await app.tapControl(app.t('common.share'));
    await visitState('quota-image-non-eu');
  },

  async 'quota page and image over on the pitch'({ app, visitState }) {
    const squad = updateRule(buildClubSquad('zenit'), { startingForeignMax: 6 });
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await visitState('quota-editor-starters');
    await app.page.getByTestId('quota-chip').tap();
    await visitState('quota-page-starters');
    await app.tapControl(app.t('common.share'));
    await visitState('quota-image-starters');
  },

  async 'quota in the picker and the custom player form'({ app, visitState }) {
    const squad = buildClubSquad('real-madrid');
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.tapControl(app.t('editor.bench.add'));
    await app.getControl(app.t('players.picker.search'), 'searchbox').fill('arsenal');
    await app.page.getByText(app.t('players.row.overLimit')).first().waitFor();
    await visitState('quota-picker-warning');
    await app.tapControl(app.t('players.picker.addCustom'));
    await app.tapControl(new RegExp(`^${app.t('players.form.domesticNations')},`));
    await app.page.getByRole('dialog').getByRole('checkbox').first().tap();
    await visitState('quota-form-domestic-nations');
    await app.tapControl(app.t('common.done'));
    await visitState('quota-form-passports');
  },

  async 'quota page over the quota'({ app, visitState }) {
    const customPlayer = buildPlayer({
      id: 'trialist',
      name: 'Jean-Baptiste Oyarzabal Nkemelu',
      nationalityCode: 'COD',
      birthDate: null,
    });
    const clubSquad = addPlayerToBench(
      buildClubSquad('galatasaray', { foreignRule: buildRule({ homeNation: 'TUR' }) }),
      customPlayer,
    );
    const squad = setMemberStatus(
      setMemberCountAs(clubSquad, 'ilkay-gundogan', 'youngForeign'),
      'berkan-kutlu',
      'outgoing',
    );
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.page.getByTestId('quota-chip').tap();
    await visitState('quota-page-over');
    await scrollListTo(app, 'quota-list', 'İlkay Gündoğan');
    await app.tapControl(/^İlkay Gündoğan,/);
    await visitState('quota-page-member');
    await app.tapControl(app.t('common.status.injured'), 'radio');
    await app.tapControl(app.t('common.done'));
    await scrollListTo(app, 'quota-list', customPlayer.name);
    await visitState('quota-page-unknown-birth-date');
    await scrollListTo(app, 'quota-list', 'Berkan Kutlu');
    await visitState('quota-page-uncounted');
  },

  async 'quota page with surplus young players'({ app, visitState }) {
    const foreignRule = buildRule({ foreignMax: 12, youngForeignMax: 6 });
    const squad = buildClubSquad('chelsea', { foreignRule });
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.page.getByTestId('quota-chip').tap();
    await visitState('quota-page-within');
  },

  async 'quota page without players'({ app, visitState }) {
    const squad = buildSquad({ foreignRule: buildRule() });
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.page.getByTestId('quota-chip').tap();
    await visitState('quota-page-empty');
    await app.tapControl(app.t('quota.rule.title'));
    await app.tapControl(app.t('quota.rule.switch'), 'switch');
    await app.tapControl(app.t('common.done'));
    await visitState('quota-page-rule-off');
  },
};
