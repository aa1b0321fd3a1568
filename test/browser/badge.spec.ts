import { buildSquad } from '../builders';
import { expect, test } from './previewApp';

const KEYBOARD_HEIGHT = 260;
const STATUS_BAR_HEIGHT = 20;

test.use({ viewport: { width: 320, height: 568 } });

test('the preview, a field, its error and Save stay visible above the keyboard', async ({
  app,
}) => {
  const squad = buildSquad();
  const numberInput = app.getControl('Number', 'textbox');
  await app.open({ squads: [squad] });
  await app.tapControl(squad.name);
  await app.tapControl('Badge');
  await numberInput.tap();

  await app.page.setViewportSize({ width: 320, height: 568 - KEYBOARD_HEIGHT - STATUS_BAR_HEIGHT });
  await app.page.keyboard.type('100');

  for (const locator of [
    app.getControl('Preview of the badge and shirt', 'img'),
    numberInput,
    app.page.getByText('Use a number from 0 to 99.'),
    app.getControl('Save badge'),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});

test('the sliders of a custom color scroll into view', async ({ app }) => {
  const squad = buildSquad();
  await app.open({ squads: [squad] });
  await app.tapControl(squad.name);
  await app.tapControl('Badge');

  await app.tapControl(app.t('images.colorPicker.anyColor'));

  await expect(app.getControl(app.t('images.colorPicker.hue'), 'slider')).toBeInViewport({
    ratio: 1,
  });
});
