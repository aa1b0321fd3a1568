import { screen, waitFor } from '@testing-library/react-native';

import { buildNumberedSquads } from '../proFixtures';
import { flushPendingWork, pressControl, renderApp, type RenderOptions } from '../renderApp';

const BANNER_LABEL = 'Go Pro, Unlimited squads and no ads';

function renderWithAds({ device, ...options }: RenderOptions = {}) {
  return renderApp({
    squads: buildNumberedSquads(1),
    device: { isHouseAd: true, ...device },
    ...options,
  });
}

async function openComposer() {
  await pressControl('Plan 1');
  await pressControl('Share');
}

async function saveImages({ saveImage }, imageCount: number) {
  for (let index = 0; index < imageCount; index++) {
    const expectedCallCount = saveImage.mock.calls.length + 1;
    await pressControl('Save to Photos');
    await waitFor(() => expect(saveImage).toHaveBeenCalledTimes(expectedCallCount));
    await flushPendingWork();
  }
}

async function showInterstitial() {
  const { fakes } = await renderWithAds();
  await openComposer();
  await saveImages(fakes, 3);
}

function queryInterstitial() {
  return screen.queryByRole('button', { name: 'See plans' });
}

it('opens the Paywall from the banner', async () => {
  await renderWithAds();

  await pressControl(BANNER_LABEL);

  expect(await screen.findByRole('button', { name: 'Purchase' })).toBeOnTheScreen();
});

it('shows no interstitial after two exports', async () => {
  const { fakes } = await renderWithAds();
  await openComposer();

  await saveImages(fakes, 2);

  expect(queryInterstitial()).toBeNull();
});

it('shows the interstitial after the third export, across a restart', async () => {
  const { fakes, relaunch } = await renderWithAds();
  await openComposer();
  await saveImages(fakes, 2);
  await relaunch();
  await openComposer();

  await saveImages(fakes, 1);

  expect(queryInterstitial()).toBeOnTheScreen();
});

it('closes the interstitial without a delay', async () => {
  await showInterstitial();

  await pressControl('Not now');

  expect(queryInterstitial()).toBeNull();
});

it('opens the Paywall from the interstitial', async () => {
  await showInterstitial();

  await pressControl('See plans');

  expect(await screen.findByRole('button', { name: 'Purchase' })).toBeOnTheScreen();
});

it('shows a Pro user no banner', async () => {
  await renderWithAds({ isPro: true });

  expect(screen.queryByRole('button', { name: BANNER_LABEL })).toBeNull();
});

it('shows a Pro user no interstitial', async () => {
  const { fakes } = await renderWithAds({ isPro: true });
  await openComposer();

  await saveImages(fakes, 3);

  expect(queryInterstitial()).toBeNull();
});

it('continues to export when the interstitial fails to load', async () => {
  const { fakes } = await renderWithAds({ device: { isAdFailing: true } });
  await openComposer();

  await saveImages(fakes, 4);

  expect(queryInterstitial()).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});
