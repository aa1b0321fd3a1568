import { PITCH_STYLES } from '../../src/data/pitchStyles';
import { getImageFormats } from '../../src/data/imageFormats';
import { IMAGE_THEMES } from '../../src/data/imageThemes';
import { changeFormation } from '../../src/engine/formation/changeFormation';
import type { ImageKind } from '../../src/types/image';
import type { Squad } from '../../src/types/squad';
import {
  openComparisonComposer,
  openComposer,
  saveImage,
  selectImageFormat,
  selectImageKind,
} from '../browser/composerActions';
import { buildRule, buildSquad } from '../builders';
import { buildClubSquad } from '../seedDatabase';
import {
  addTransfers,
  applyImagePrefs,
  buildBlackKitSquad,
  buildElevenPlayerSquad,
  buildFortyPlayerSquad,
  buildLongNameSquad,
  buildMergedSquad,
  buildNationalSquad,
  buildSquadWithUncountedMembers,
  buildSquadWithRule,
  buildTransferWindowSquad,
  buildYoungOverflowSquad,
  linkAllBackups,
} from './exportSquads';
import { buildSampleSquads } from './sampleSquads';
import type { Scene, SceneContext } from './scene';

const ALL_TOGGLES_OFF = {
  showTitle: false,
  showSubtitle: false,
  showAges: false,
  showPositions: false,
  showFlags: false,
  showSubs: false,
};

const SQUAD_BUILDERS: Record<string, () => Squad> = {
  planned: buildSquadWithUncountedMembers,
  'young-overflow': buildYoungOverflowSquad,
  'white-kit': () => buildElevenPlayerSquad('real-madrid', 'Dream team'),
  'black-kit': buildBlackKitSquad,
  empty: () => buildSquad({ foreignRule: buildRule() }),
  'forty-players': buildFortyPlayerSquad,
  'long-names': buildLongNameSquad,
  'arabic-names': () => buildClubSquad('al-ittihad', { name: 'Al-Ittihad' }),
  'five-a-side': () =>
    changeFormation(buildElevenPlayerSquad('liverpool', 'Tuesday night'), '1-2-1'),
  'toggles-off': () => applyImagePrefs(buildSquadWithUncountedMembers(), ALL_TOGGLES_OFF),
  ...Object.fromEntries(
    PITCH_STYLES.map(({ id }, index) => [
      `pitch-${id}`,
      () => ({
        ...applyImagePrefs(buildSquadWithUncountedMembers(), {
          themeId: IMAGE_THEMES[index % IMAGE_THEMES.length].id,
        }),
        pitchStyleId: id,
        foreignRule: null,
      }),
    ]),
  ),
};

const COMPARED_SQUAD_BUILDERS: Record<string, () => Squad> = {
  few: () => buildSampleSquads()[1],
  many: () => buildSampleSquads()[2],
  starters: () => applyImagePrefs(buildSampleSquads()[2], { showSubs: false, themeId: 'navy' }),
  unchanged: () => buildSquadWithRule('galatasaray', 'Same again', 'TUR'),
};

const PHOTO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

function visitImage({ app, visitExport }: SceneContext, name: string) {
  return visitExport(name, async () => (await saveImage(app)).bytes);
}

/** Exports the squad image, and the foreign players image when the squad has a rule. */
async function visitSquadImages(context: SceneContext, name: string, squad: Squad) {
  await openComposer(context.app, squad);
  await visitImage(context, `squad-${name}`);
  if (squad.foreignRule) {
    await selectImageKind(context.app, 'foreign');
    await visitImage(context, `foreign-${name}`);
  }
}

/** Exports each of kinds in each of its formats. */
async function visitKinds(context: SceneContext, name: string, kinds: readonly ImageKind[]) {
  for (const kind of kinds) {
    await selectImageKind(context.app, kind);
    for (const format of getImageFormats(kind)) {
      await selectImageFormat(context.app, format);
      await visitImage(context, `${name}-${kind}-${format}`);
    }
  }
}

export const composerScenes: Record<string, Scene> = {
  async 'composer controls'({ app, visitState }) {
    await openComposer(app, buildSquadWithUncountedMembers());
    await visitState('composer-squad');
    await selectImageKind(app, 'foreign');
    await visitState('composer-foreign');
    await app.getControl(app.t('composer.title'), 'textbox').fill('January window');
    await app.tapControl(app.t('images.color.navy'), 'radio');
    await visitState('composer-themes');
    await app.tapControl(app.t('images.colorPicker.anyColor'));
    const codeField = app.getControl(app.t('images.colorPicker.code'), 'textbox');
    await codeField.fill('#0E7C86');
    await app.getControl(app.t('images.colorPicker.saturation'), 'slider').tap();
    await visitState('composer-any-color');
  },

  async 'composer formats'({ app, visitState }) {
    await openComposer(app, buildTransferWindowSquad());
    await visitState('composer-post');
    await selectImageFormat(app, 'wide');
    await visitState('composer-wide');
    await selectImageFormat(app, 'story');
    await visitState('composer-story');
    await app.tapControl(app.t('composer.fullScreen'));
    await visitState('composer-full-screen');
    await app.tapControl(app.t('composer.zoomIn'));
    await visitState('composer-zoomed');
    await app.tapControl(app.t('common.close'));
    await selectImageKind(app, 'transfers');
    await visitState('composer-transfers');
  },

  async 'exports of every kind of a transfer window'(context) {
    await openComposer(context.app, buildTransferWindowSquad());
    await visitKinds(context, 'window', [
      'squad',
      'depthChart',
      'squadList',
      'foreign',
      'transfers',
    ]);
  },

  async 'exports of every kind of a full squad'(context) {
    const squad = buildMergedSquad(['liverpool', 'napoli'], 28);
    await openComposer(
      context.app,
      linkAllBackups(
        addTransfers(squad, buildMergedSquad(['real-madrid', 'barcelona'], 30), 12, 12),
      ),
    );
    await visitKinds(context, 'full', ['squad', 'depthChart', 'squadList', 'transfers']);
  },

  async 'exports of a single signing'(context) {
    const squad = buildClubSquad('arsenal', { name: 'Arsenal' });
    await openComposer(context.app, addTransfers(squad, buildClubSquad('napoli'), 1, 1));
    await visitKinds(context, 'single', ['transfers']);
  },

  async 'exports of a national team'(context) {
    await openComposer(context.app, buildNationalSquad());
    await visitKinds(context, 'national', ['squadList', 'depthChart']);
  },

  async 'exports of 30 players against 30'(context) {
    await openComparisonComposer(
      context.app,
      buildMergedSquad(['galatasaray', 'napoli'], 30),
      buildMergedSquad(['fenerbahce', 'arsenal'], 30),
    );
    await visitKinds(context, 'thirty', ['comparison']);
  },

  async 'composer problems'({ app, visitState }) {
    await openComposer(app, buildElevenPlayerSquad('liverpool', 'Cup final'), {
      device: { isPhotoAccessDenied: true },
    });
    await app.tapControl(app.t('composer.saveToPhotos'));
    await app.getControl(app.t('composer.openSettings')).waitFor();
    await visitState('composer-denied');
    await app.setDeviceSwitches({ isPhotoAccessDenied: false, isStorageFull: true });
    await app.tapControl(app.t('composer.saveToPhotos'));
    await app.page.getByText(app.t('composer.problem.storageFull.title')).waitFor();
    await visitState('composer-storage-full');
    await app.setDeviceSwitches({ isStorageFull: false, isCaptureFailing: true });
    await app.tapControl(app.t('common.retry'));
    await app.page.getByText(app.t('composer.problem.failed.title')).waitFor();
    await visitState('composer-failed');
    await app.setDeviceSwitches({ isCaptureFailing: false });
    await selectImageKind(app, 'foreign');
    await visitState('composer-rule-off');
    await selectImageKind(app, 'squad');
    await saveImage(app);
    await visitState('composer-saved');
  },

  async 'composer comparison'({ app, visitState }) {
    const [currentTeam, transferPlan] = buildSampleSquads();
    await openComparisonComposer(app, currentTeam, transferPlan);
    await visitState('composer-comparison');
  },

  async 'exports of a photo badge'(context) {
    const { app } = context;
    const squad = buildElevenPlayerSquad('napoli', 'Sunday league');
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.tapControl(app.t('editor.toolbar.badge'));
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.tapControl(new RegExp(`^${app.t('badge.photo')},`));
    await (await fileChooser).setFiles(PHOTO_PATH);
    await app.page.getByTestId('badge-photo').first().waitFor();
    await app.tapControl(app.t('badge.save'));
    await app.tapControl(app.t('editor.toolbar.share'));
    await visitImage(context, 'squad-photo-badge');
  },

  async 'exports of long titles'(context) {
    const squad = buildElevenPlayerSquad('manchester-city', 'Best eleven');
    const titlesByName = {
      arabic: 'تشكيلة الأحلام لنهائي دوري أبطال آسيا 27',
      japanese: '来季のチャンピオンズリーグ決勝で見たい最強のベストイレブンと冬の補強プランまとめ',
      vietnamese: 'Đội hình Hạ Long của Ødegaard',
      unbroken: 'W'.repeat(40),
    };
    await openComposer(context.app, squad);
    for (const [name, title] of Object.entries(titlesByName)) {
      await context.app.getControl(context.app.t('composer.title'), 'textbox').fill(title);
      await context.app.getControl(context.app.t('composer.subtitle'), 'textbox').fill(title);
      await visitImage(context, `title-${name}`);
    }
  },

  ...Object.fromEntries(
    Object.entries(SQUAD_BUILDERS).map(([name, buildExportedSquad]) => [
      `exports of the ${name} squad`,
      (context: SceneContext) => visitSquadImages(context, name, buildExportedSquad()),
    ]),
  ),

  ...Object.fromEntries(
    Object.entries(COMPARED_SQUAD_BUILDERS).map(([name, buildComparedSquad]) => [
      `exports of the ${name} comparison`,
      async (context: SceneContext) => {
        await openComparisonComposer(context.app, buildSampleSquads()[0], buildComparedSquad());
        await visitImage(context, `comparison-${name}`);
      },
    ]),
  ),
};
