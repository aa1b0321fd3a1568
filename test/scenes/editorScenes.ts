import { linkBackup } from '../../src/engine/squad/backupEdits';
import { setMemberStatus } from '../../src/engine/squad/memberEdits';
import type { Squad } from '../../src/types/squad';
import { buildRule, buildSquad } from '../builders';
import { getCenter } from '../browser/previewApp';
import { buildClubSquad } from '../seedDatabase';
import type { Scene } from './scene';

const SQUAD_NAME = 'Transfer plan';
const LEFT_BACK_ID = 'ismail-jakobs';
const OUTGOING_ID = 'kazimcan-karatas';

/** A real club with a quota, two statuses and backups for two slots. */
function buildSquadWithBackups(): Squad {
  const squad = buildClubSquad('galatasaray', {
    name: SQUAD_NAME,
    foreignRule: buildRule({ homeNation: 'TUR' }),
  });
  const [goalkeeperId = ''] = squad.benchPlayerIds;
  const edits = [
    (edited: Squad) => linkBackup(edited, goalkeeperId, 0),
    (edited: Squad) => linkBackup(edited, LEFT_BACK_ID, 1),
    (edited: Squad) => linkBackup(edited, OUTGOING_ID, 1),
    (edited: Squad) => setMemberStatus(edited, squad.slots[4]?.playerId ?? '', 'injured'),
    (edited: Squad) => setMemberStatus(edited, OUTGOING_ID, 'outgoing'),
  ];
  return edits.reduce((edited, edit) => edit(edited), squad);
}

export const editorScenes: Record<string, Scene> = {
  'editor pitch': async ({ app, visitState }) => {
    const { page, t } = app;
    const squad = buildSquadWithBackups();
    await app.open({ squads: [squad] });
    await app.tapControl(SQUAD_NAME);
    await visitState('editor');

    const substitute = page.getByTestId('bench-wilfried-singo');
    await app.dragTo(substitute, page.getByTestId('slot-RB'), () => visitState('editor-dragging'));
    await visitState('editor-start-or-backup');
    await app.tapControl(t('editor.prompt.backup'));

    await app.tapControl(t('editor.toolbar.formation'));
    await visitState('editor-formations');
    await app.tapControl('3-5-2', 'radio');
    await app.tapControl(t('editor.toolbar.pitchStyle'));
    await visitState('editor-pitch-styles');
    await app.tapControl(t('editor.pitchStyle.floodlit'), 'radio');
    await visitState('editor-floodlit');
  },

  'editor player sheets': async ({ app, visitState }) => {
    const { page, t } = app;
    const squad = buildSquadWithBackups();
    await app.open({ squads: [squad] });
    await app.tapControl(SQUAD_NAME);
    await page.getByTestId('slot-LB').tap();
    await visitState('editor-player');
    await app.tapControl(t('editor.member.move'));
    await page.getByTestId('choice-list').waitFor();
    await visitState('editor-move');
    await app.tapControl(t('common.close'));

    await app.tapControl(t('wholeSquad.title'));
    const substituteName = squad.membersById[LEFT_BACK_ID]?.player.name ?? '';
    const substituteRow = page.getByText(substituteName, { exact: true });
    await substituteRow.tap();
    await visitState('editor-substitute');
    await app.tapControl(t('editor.backups.addSlot'));
    await page.getByTestId('choice-list').waitFor();
    await visitState('editor-backup');
    await app.tapControl(t('common.done'));

    await substituteRow.tap();
    await page.getByTestId('kit-number').tap();
    await app.getControl(t('editor.member.kitNumber'), 'textbox').fill('100');
    await visitState('editor-kit-number');
  },

  'editor shapes': async ({ app, visitState }) => {
    const { page, t } = app;
    await app.open({ squads: [buildSquadWithBackups()] });
    await app.tapControl(SQUAD_NAME);
    const playmaker = page.getByTestId('slot-AM');
    const strikerCenter = await getCenter(page.getByTestId('slot-ST'));
    const wingerCenter = await getCenter(page.getByTestId('slot-RW'));
    const emptyPitchPoint = { x: (strikerCenter.x + wingerCenter.x) / 2, y: strikerCenter.y };
    await app.dragTo(playmaker, emptyPitchPoint, () => visitState('editor-shape-dragging'));
    await visitState('editor-shape');
    await page.getByTestId('slot-RB').tap();
    await app.tapControl(t('editor.member.move'));
    await page.getByText(t('editor.move.changesShape')).first().scrollIntoViewIfNeeded();
    await visitState('editor-shape-move');
    await app.tapControl(t('common.close'));

    await app.tapControl(t('editor.toolbar.formation'));
    await visitState('editor-shape-formations');
    await app.tapControl(t('editor.formation.aSide', { size: 7 }), 'radio');
    await visitState('editor-seven-formations');
    await app.tapControl('2-3-1', 'radio');
    await visitState('editor-seven');
    await app.tapControl(t('editor.toolbar.share'));
    await visitState('editor-seven-image');
  },

  'editor empty': async ({ app, visitState }) => {
    await app.open({ squads: [buildSquad({ name: SQUAD_NAME })] });
    await app.tapControl(SQUAD_NAME);
    await visitState('editor-empty');
  },
};
