import { PNG } from 'pngjs';

import { buildClubSquad } from '../seedDatabase';
import type { PreviewApp } from '../browser/previewApp';
import type { Scene } from './scene';

const PHOTO_SIZE = 256;

/** A yellow disc on a blue gradient. */
function createPhotoBytes() {
  const png = new PNG({ width: PHOTO_SIZE, height: PHOTO_SIZE });
  for (let index = 0; index < PHOTO_SIZE ** 2; index++) {
    const x = index % PHOTO_SIZE;
    const y = Math.floor(index / PHOTO_SIZE);
    const isInDisc = Math.hypot(x - 128, y - 104) < 48;
    png.data.set(isInDisc ? [255, 209, 46, 255] : [y / 2, 60 + y / 2, 200, 255], index * 4);
  }
  return PNG.sync.write(png);
}

async function pickPhoto(app: PreviewApp, bytes: Buffer) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapControl(new RegExp(`^${app.t('badge.photo')},`)),
  ]);
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: bytes });
}

export const badgeScenes: Record<string, Scene> = {
  async 'badge editor'({ app, visitState }) {
    const squad = buildClubSquad('galatasaray');
    const numberInput = app.getControl(app.t('badge.number'), 'textbox');
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.tapControl(app.t('editor.toolbar.badge'));
    await visitState('badge-editor');
    await app.tapControl(app.t('badge.layout.round'), 'radio');
    await app.tapControl(app.t('images.color.navy'), 'radio');
    await app.tapControl(app.t('images.colorPicker.anyColor'));
    await visitState('badge-any-color');
    await app.tapControl(app.t('badge.pattern.sash'), 'radio');
    await numberInput.fill('100');
    await app.getControl(app.t('badge.initials'), 'textbox').fill('GALA');
    await pickPhoto(app, Buffer.from('not an image'));
    await app.page.getByText(app.t('badge.photoFailed')).scrollIntoViewIfNeeded();
    await visitState('badge-errors');
    await numberInput.fill('10');
    await app.getControl(app.t('badge.initials'), 'textbox').fill('GS');
    await app.tapControl(`${app.t('badge.flag')}, ${app.t('common.none')}`);
    await visitState('badge-flags');
    await app.page.getByRole('dialog').getByRole('radio').first().tap();
    await pickPhoto(app, createPhotoBytes());
    await visitState('badge-photo');
    await app.tapControl(app.t('common.close'));
    await visitState('badge-discard');
  },
};
