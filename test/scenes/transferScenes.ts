import { setTransferTerms } from '../../src/engine/transfer/transferEdits';
import type { PreviewApp } from '../browser/previewApp';
import { buildSquadWithTransfers, RUMOURED_PLAYER } from '../fixtures/squadWithTransfers';
import { buildClubSquad } from '../seedDatabase';
import { buildTerms } from '../transferFixtures';
import type { Scene } from './scene';

function tapTransferChip({ page }: PreviewApp) {
  return page.getByTestId('transfer-chip').tap();
}

export const transferScenes: Record<string, Scene> = {
  async 'transfers from an unchanged club'({ app, visitState }) {
    const squad = buildClubSquad('galatasaray');
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await visitState('transfers-editor-empty');
    await tapTransferChip(app);
    await visitState('transfers-empty');
    await app.tapControl(app.t('transfers.budget.set'));
    const budgetField = app.getControl(
      app.t('transfers.form.budget', { currency: 'EUR' }),
      'textbox',
    );
    // The field selects its text just after it takes focus, which would race with fill().
    await app.waitForTransitions();
    await budgetField.fill('20');
    await app.tapControl(app.t('common.save'));
    await visitState('transfers-budget-error');
    await budgetField.fill('20000000');
    await app.tapControl(app.t('common.save'));
    await app.tapControl(app.t('transfers.sellOrLoan'));
    await app.page.getByTestId('departure-list').getByRole('checkbox').first().tap();
    await visitState('transfers-departures');
    await app.tapControl(app.t('transfers.addToPlan'));
    await visitState('transfers-empty-slot');
    await app.tapControl(app.t('transfers.sign'));
    await app.tapControl(app.t('transfers.filters.withinBudget'), 'checkbox');
    await visitState('transfers-picker');
    await app.tapControl(app.t('players.picker.addCustom'));
    await app.tapControl(app.t('common.roleName.CM'), 'checkbox');
    await visitState('transfers-rumoured-form');
  },

  async 'transfers of a full plan'({ app, visitState }) {
    const squad = buildSquadWithTransfers();
    await app.open({ squads: [squad] });
    await visitState('transfers-card');
    await app.tapControl(squad.name);
    await tapTransferChip(app);
    await visitState('transfers-plan');
    await app.page.getByTestId('transfers-in').getByText(RUMOURED_PLAYER.name).tap();
    await app.getControl(app.t('transfers.match.use')).waitFor();
    await app
      .getControl(app.t('transfers.form.fee', { currency: 'EUR' }), 'textbox')
      .fill('120000000');
    await app.getControl(app.t('transfers.form.fromClub'), 'textbox').fill('bayer');
    await visitState('transfers-signing-sheet');
    await app.tapControl(app.t('common.close'));
    await visitState('transfers-discard');
    await app.tapControl(app.t('common.discard.cancel'));
    await app.getControl(app.t('transfers.form.fromClub'), 'textbox').fill('Bayern');
    await app.tapControl(app.t('common.save'));
    await visitState('transfers-over-budget');
    await app.tapControl(app.t('transfers.complete.action'));
    await visitState('transfers-complete');
  },

  async 'transfers in the editor'({ app, visitState }) {
    const squad = setTransferTerms(
      buildSquadWithTransfers(),
      RUMOURED_PLAYER.id,
      'in',
      buildTerms({ kind: 'free' }),
    );
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await visitState('transfers-editor');
    await app.page
      .getByTestId('bench-list')
      .evaluate((list) =>
        list.scrollBy(list.scrollWidth * (getComputedStyle(list).direction === 'rtl' ? -1 : 1), 0),
      );
    await visitState('transfers-bench');
    await app.page.getByTestId('slot-ST').tap();
    await visitState('transfers-player-sheet');
    await app.tapControl(app.t('common.close'));
    await app.page.getByTestId('slot-GK').tap();
    await app.tapControl(app.t('transfers.sell'));
    await visitState('transfers-sell-starter');
  },
};
