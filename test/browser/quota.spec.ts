import { buildPlayer, buildRule, buildSquad } from '../builders';
import { expect, test } from './previewApp';

test.use({ isPageShared: false });

test('a threshold picked at 00:30 in Istanbul is the same date in São Paulo', async ({ app }) => {
  const squad = buildSquad({
    foreignRule: buildRule({ youngThreshold: '2005-01-01' }),
    bench: ['2003-01-01', '2002-12-31'].map((birthDate) =>
      buildPlayer({ id: birthDate, birthDate, nationalityCode: 'BRA' }),
    ),
  });
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Istanbul' });
  await app.page.clock.setSystemTime('2026-01-15T00:30:00+03:00');
  await app.open({ squads: [squad] });
  await app.tapControl(squad.name);
  await app.tapControl('Foreign rule');
  await app.tapControl(/^Young if born on or after,/);
  await app.page.getByLabel('Young if born on or after', { exact: true }).fill('2003-01-01');
  await app.tapControl('Use this date');
  await app.tapControl('Done');
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Sao_Paulo' });
  await app.page.reload();
  await app.tapControl(squad.name);
  await app.tapControl('Foreign rule');

  expect(await app.page.evaluate(() => new Date().getTimezoneOffset())).toBe(180);
  await expect(app.getControl('Young if born on or after, 1 Jan 2003')).toBeVisible();
  await expect(app.getControl('Young foreign players: 1 of 4.', 'group')).toBeVisible();
  await expect(app.getControl('Foreign players: 1 of 10.', 'group')).toBeVisible();
});
