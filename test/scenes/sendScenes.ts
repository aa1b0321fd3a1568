import { encodeSquad } from '../../src/engine/share/squadCode';
import type { PreviewApp } from '../browser/previewApp';
import { buildSquadWithTransfers } from '../fixtures/squadWithTransfers';
import { buildClubSquad } from '../seedDatabase';
import type { Scene } from './scene';
import { scrollListTo } from './scrollListTo';

async function openCode(app: PreviewApp, code: string) {
  await app.getControl(app.t('paste.field'), 'textbox').fill(code);
  await app.tapControl(app.t('receive.open'));
}

export const sendScenes: Record<string, Scene> = {
  async 'send a squad'({ app, visitState }) {
    const squad = buildSquadWithTransfers();
    await app.open({ squads: [squad] });
    await app.tapControl(app.t('squads.actionsFor', { name: squad.name }));
    await app.tapControl(app.t('common.delete'));
    await visitState('send-delete-dialog');
    await app.tapControl(app.t('send.beforeDelete'));
    await visitState('send-sheet');
  },

  async 'send a squad to an installation without a database'({ app, visitState }) {
    const code = encodeSquad(buildSquadWithTransfers());
    await app.open({ hasDatabase: false, device: { isOffline: true } });
    await app.tapControl(app.t('paste.open'));
    await openCode(app, code.slice(0, 30));
    await visitState('send-truncated');
    await openCode(app, code);
    await app.getControl(app.t('receive.add')).waitFor();
    await visitState('send-preview');
    await scrollListTo(app, 'received-squad-list', /Rapid Wien/);
    await visitState('send-preview-transfers');
    await app.tapControl(app.t('receive.add'));
    await app.tapControl(app.t('common.share'));
    await visitState('send-composer');
  },

  async 'send a squad to a user with many squads'({ app, visitState }) {
    const squads = Array.from({ length: 12 }, (_, index) =>
      buildClubSquad('arsenal', { id: `plan-${index}`, name: `Plan ${index + 1}` }),
    );
    await app.open({ squads });
    await app.tapControl(app.t('paste.open'));
    await openCode(app, encodeSquad(buildSquadWithTransfers()));
    await app.tapControl(`${app.t('receive.compare')}, ${app.t('common.none')}`);
    await app.getControl(squads[0].name, 'radio').waitFor();
    await visitState('send-compare-choice');
  },

  async 'send a squad to a user at the free limit'({ app, visitState }) {
    const squads = ['Galatasaray', 'Arsenal', 'Al-Hilal'].map((name) => {
      const id = name.toLowerCase();
      return buildClubSquad(id, { id, name });
    });
    await app.open({ squads });
    await app.tapControl(app.t('paste.open'));
    await openCode(app, encodeSquad(buildSquadWithTransfers()));
    await app.getControl(app.t('receive.replace')).waitFor();
    await visitState('send-at-limit');
    await app.tapControl(`${app.t('receive.compare')}, ${app.t('common.none')}`);
    await app.tapControl(squads[0].name, 'radio');
    await visitState('send-compare');
    await app.tapControl(app.t('receive.replace'));
    await visitState('send-replace-choice');
    await app.tapControl(squads[1].name);
    await visitState('send-replace-dialog');
  },
};
