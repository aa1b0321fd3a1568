import { expect, test } from './previewApp';

test.use({ isPageShared: false });

test('a real club is edited, exported and restored after a reload', async ({ app, page }) => {
  await page.goto('/app.html');
  await app.tapControl('New squad');
  await app.tapControl('All competitions');
  await app.tapControl(/^Süper Lig,/);
  await app.tapControl(/^Galatasaray,/);
  await app.tapControl('Create squad');

  await app.dragTo(
    app.getControl(/^Striker, Victor Osimhen/),
    app.getControl(/^Right winger, Leroy Sané/),
  );
  await app.tapControl('Foreign rule');
  await app.tapControl('Use the 2026-27 rule');
  await app.tapControl('Done');
  await app.tapControl('Share');
  const { png } = await app.exportImage('Save to Photos');
  await page.reload();
  await app.tapControl('Galatasaray');

  expect([png.width, png.height]).toEqual([1080, 1350]);
  await expect(app.getControl(/^Striker, Leroy Sané/)).toBeVisible();
  await expect(app.getControl(/^Right winger, Victor Osimhen/)).toBeVisible();
  await expect(page.getByTestId('quota-chip')).toHaveText('10/10 + 1/4');
});

test("a switch in the preview's panel updates the app in the phone frame", async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');
  const advertisement = page.frameLocator('iframe').getByText('Advertisement');
  await advertisement.waitFor();

  await page.getByLabel('Entitlement').selectOption('pro');

  await expect(advertisement).toBeHidden();
});
