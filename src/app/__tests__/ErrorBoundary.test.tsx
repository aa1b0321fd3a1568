import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

const RENDER_ERROR = new Error('Banner failed to render');

function ThrowingBanner(): never {
  throw RENDER_ERROR;
}

it('logs a render error with the component that threw it', async () => {
  // React also prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  const { fakes } = await renderApp({
    beforeLaunch: ({ services }) => {
      services.adSlot.Banner = ThrowingBanner;
    },
  });

  expect(screen.getByRole('heading', { name: /went wrong/i })).toBeVisible();
  expect(fakes.logError).toHaveBeenCalledWith(
    'render',
    expect.objectContaining({
      message: expect.stringContaining('ThrowingBanner'),
      cause: RENDER_ERROR,
    }),
  );
});
