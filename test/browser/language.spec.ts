import { createI18n } from '../../src/i18n/createI18n';
import { expect, test } from './previewApp';

test('a screen that was hidden during a language change returns in the new language', async ({
  app,
}) => {
  const { t } = createI18n('de');
  await app.open();
  await app.tapControl('Settings');
  await app.tapControl(/^Language/);
  await app.tapControl(/^Deutsch/, 'radio');

  await app.tapControl(t('common.back'));

  await expect(app.getControl(t('squads.settings'))).toBeVisible();
});
