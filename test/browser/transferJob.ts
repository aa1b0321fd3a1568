import type { PreviewApp } from './previewApp';

/** The target of the transfer job. An action is one tap or one typed field. */
export const MAX_TRANSFER_ACTION_COUNT = 29;

/**
 * From the Squads list: starts from a real club, sells three, loans out one, signs two database
 * players and a rumoured one, and opens the composer with the plan.
 */
export async function planTransfers(app: PreviewApp): Promise<void> {
  const { t } = app;
  await app.tapControl(t('squads.new'));
  await app.tapControl(/^Arsenal,/);
  await app.tapControl(t('squads.create'));
  await app.tapControl(t('transfers.title'));

  await app.tapControl(t('transfers.sellOrLoan'));
  for (const name of ['Kepa Arrizabalaga', 'William Saliba', 'Ben White']) {
    await app.tapControl(t('transfers.sellPlayer', { name }), 'checkbox');
  }
  await app.tapControl(t('transfers.loanPlayer', { name: 'Cristhian Mosquera' }), 'checkbox');
  await app.tapControl(t('transfers.addToPlan'));

  await app.tapControl(t('transfers.sign'));
  for (const name of ['Alessandro Bastoni', 'Arda Güler']) {
    await app.getControl(t('players.picker.search'), 'searchbox').fill(name);
    await app.tapControl(new RegExp(`^${name},`));
  }
  await app.tapControl(t('players.picker.addCustom'));
  await app.getControl(t('players.form.name'), 'textbox').fill('Yuri Mbarga');
  await app.getControl(t('transfers.form.value', { currency: 'EUR' }), 'textbox').fill('12.5m');
  await app.tapControl(new RegExp(`^${t('players.form.nationality')},`));
  await app.getControl(t('players.nations.search'), 'searchbox').fill('Cameroon');
  await app.tapControl('Cameroon', 'radio');
  await app.tapControl(t('common.save'));
  await app.tapControl(t('common.done'));

  await app.tapControl(t('transfers.share'));
  await app.page.getByTestId('capture-target').getByText('Yuri Mbarga').waitFor();
}
