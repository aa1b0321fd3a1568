import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

const RENDER_ERROR = new Error('Banner is broken');

function BrokenBanner(): never {
  throw RENDER_ERROR;
}

it('logs a render error with the component that threw it', async () => {
  // React also prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  const { fakes } = await renderApp({
    beforeLaunch: ({ services }) => void (services.adSlot.Banner = BrokenBanner),
  });

  expect(screen.getByRole('heading', { name: /went wrong/i })).toBeVisible();
  expect(fakes.logError).toHaveBeenCalledWith(
    'render',
    expect.objectContaining({
      message: expect.stringContaining('BrokenBanner'),
      cause: RENDER_ERROR,
    }),
  );
});
