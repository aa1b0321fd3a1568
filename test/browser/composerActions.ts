import type { ImageFormat, ImageKind } from '../../src/types/image';
import type { Squad } from '../../src/types/squad';
import type { OpenOptions, PreviewApp } from './previewApp';

/** Launches the app with isPro, so that no interstitial follows an export. */
export async function openComposer(app: PreviewApp, squad: Squad, options: OpenOptions = {}) {
  await app.open({ squads: [squad], isPro: true, ...options });
  await app.tapControl(squad.name);
  await app.tapControl(app.t('editor.toolbar.share'));
}

export async function openComparisonComposer(app: PreviewApp, before: Squad, after: Squad) {
  await app.open({ squads: [before, after], isPro: true });
  await app.tapControl(app.t('squads.compare'));
  await app.tapControl(app.t('compare.share'));
}

export function selectImageKind(app: PreviewApp, kind: ImageKind) {
  return app.tapControl(app.t(`composer.kind.${kind}`), 'radio');
}

export function selectImageFormat(app: PreviewApp, format: ImageFormat) {
  return app.tapControl(app.t(`composer.format.${format}`), 'radio');
}

export function saveImage(app: PreviewApp) {
  return app.exportImage(app.t('composer.saveToPhotos'));
}
