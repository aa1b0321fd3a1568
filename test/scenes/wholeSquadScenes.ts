import { suggestBackups } from '../../src/engine/squad/depth';
import {
  setCaptain,
  setMemberShirtName,
  setMemberStatus,
} from '../../src/engine/squad/memberEdits';
import { getBackupMembers } from '../../src/engine/squad/selectors';
import { buildPlayer, buildSquad } from '../builders';
import { buildClubSquad } from '../seedDatabase';
import type { Scene } from './scene';

const SQUAD_NAME = 'Depth chart';
const CAPTAIN_ID = 'victor-osimhen';
const GOALKEEPER_ID = 'ugurcan-cakir';

/** A real club with a captain, a shirt name and backups, of whom the goalkeeper's first is injured. */
function buildDepthSquad() {
  const squad = suggestBackups(buildClubSquad('galatasaray', { name: SQUAD_NAME }));
  const [backup] = getBackupMembers(squad, 0);
  const namedSquad = setMemberShirtName(setCaptain(squad, CAPTAIN_ID), CAPTAIN_ID, 'Victor');
  return setMemberStatus(namedSquad, backup.player.id, 'injured');
}

export const wholeSquadScenes: Record<string, Scene> = {
  'whole squad': async ({ app, visitState }) => {
    const { page, t } = app;
    await app.open({ squads: [buildClubSquad('galatasaray', { name: SQUAD_NAME })] });
    await app.tapControl(SQUAD_NAME);
    await app.tapControl(t('wholeSquad.title'));
    await visitState('whole-squad');

    await app.tapControl(t('wholeSquad.view.depth'), 'radio');
    await visitState('whole-squad-no-cover');
    await app.tapControl(t('wholeSquad.depth.suggest'));
    await app.getControl(t('wholeSquad.addPlayers')).waitFor();
    await visitState('whole-squad-suggested');

    await app.tapControl(t('wholeSquad.view.players'), 'radio');
    await app.tapControl(t('wholeSquad.select'));
    await page.getByTestId(`member-${GOALKEEPER_ID}`).tap();
    await page
      .getByText(t('wholeSquad.positionCount', { total: 0, position: t('common.position.DF') }))
      .waitFor();
    await visitState('whole-squad-selection');
    await app.tapControl(t('editor.member.setStatus'));
    await visitState('whole-squad-status');
  },

  'whole squad depth and shirts': async ({ app, visitState }) => {
    const { page, t } = app;
    await app.open({ squads: [buildDepthSquad()] });
    await app.tapControl(SQUAD_NAME);
    await visitState('whole-squad-pitch');
    await page.getByTestId('slot-GK').tap();
    await visitState('whole-squad-not-captain');
    await app.tapControl(t('common.close'));
    await page.getByTestId('slot-ST').tap();
    await visitState('whole-squad-captain');
    await page.getByTestId('kit-number').tap();
    await app.getControl(t('editor.member.kitNumber'), 'textbox').fill('9');
    await visitState('whole-squad-number-swap');
    await app.tapControl(t('editor.shirt.swap'));

    await app.tapControl(t('wholeSquad.title'));
    await app.tapControl(t('wholeSquad.view.depth'), 'radio');
    await visitState('whole-squad-depth');
    await page.getByTestId('depth-GK').tap();
    await page.getByTestId('choice-list').waitFor();
    await visitState('whole-squad-backups');
    await app.tapControl(t('common.done'));
    await app.tapControl(t('common.back'));

    await app.tapControl(t('editor.toolbar.share'));
    await page.getByTestId('capture-target').getByText('Victor').waitFor();
    await visitState('whole-squad-image');
  },

  'whole squad empty': async ({ app, visitState }) => {
    const { page, t } = app;
    const startersOnly = buildSquad({
      id: 'starters',
      name: 'Starters',
      starters: [buildPlayer({ name: 'Rémi Valcourt', shortName: 'Valcourt', position: 'GK' })],
    });
    await app.open({ squads: [buildSquad({ name: SQUAD_NAME }), startersOnly] });
    await app.tapControl(SQUAD_NAME);
    await app.tapControl(t('wholeSquad.title'));
    await visitState('whole-squad-empty');
    await app.tapControl(t('common.back'));
    await app.tapControl(t('common.back'));

    await app.tapControl(startersOnly.name);
    await app.tapControl(t('wholeSquad.title'));
    await app.tapControl(t('wholeSquad.view.depth'), 'radio');
    await page.getByTestId('depth-GK').tap();
    await visitState('whole-squad-empty-bench');
  },
};
