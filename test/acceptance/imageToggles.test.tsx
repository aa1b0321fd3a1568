import { screen } from '@testing-library/react-native';

import { buildPlayer, buildSquad } from '../builders';
import { getImageTexts, renderComposer } from '../composerActions';
import { pressControl } from '../renderApp';

const squad = buildSquad({
  starters: [buildPlayer({ id: 'Valcourt', birthDate: '1994-06-15' })],
  bench: [buildPlayer({ id: 'Erdem', birthDate: '2004-06-15' })],
});

async function saveAndListCapturedDetails({ fakes }) {
  let capturedTexts: string[] = [];
  fakes.capturePng.mockImplementation(async () => {
    capturedTexts = getImageTexts();
    return 'file:///cache/capture.png';
  });
  await pressControl('Save to Photos');
  await screen.findByText('Saved to Photos');
  return capturedTexts.filter((text) => /\b(31|21)\b/.test(text));
}

it('acceptance check 7: an image saved with ages on shows the ages', async () => {
  const app = await renderComposer(squad);

  expect(await saveAndListCapturedDetails(app)).toEqual(['31', '21']);
});

it('acceptance check 7: an image saved with ages off shows no age', async () => {
  const app = await renderComposer(squad);

  await pressControl('Ages', 'checkbox');

  expect(await saveAndListCapturedDetails(app)).toEqual([]);
});

it('acceptance check 7: a denied photo permission shows the Settings prompt', async () => {
  const { fakes } = await renderComposer(squad, { device: { isPhotoAccessDenied: true } });

  await pressControl('Save to Photos');
  await pressControl('Open Settings');

  expect(screen.getByText('Allow photo access in Settings.')).toBeOnTheScreen();
  expect(fakes.openAppSettings).toHaveBeenCalledTimes(1);
});
