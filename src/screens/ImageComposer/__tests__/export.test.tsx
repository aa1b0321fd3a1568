import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildSquad } from '../../../../test/builders';
import { renderComposer } from '../../../../test/composerActions';
import { flushPendingWork, pressControl } from '../../../../test/renderApp';
import { EXPORT_COUNT_KEY } from '../../../store/exportCounter';

const CAPTURE_URI = 'file:///cache/capture.png';
const squad = buildSquad();

function fireImageLayout() {
  fireEvent(screen.getByTestId('capture-target'), 'layout', { nativeEvent: { layout: {} } });
}

/** Makes the capture wait until the returned function is called. */
function deferCapture({ capturePng }) {
  let resolveCapture;
  capturePng.mockReturnValue(new Promise((resolve) => (resolveCapture = resolve)));
  return async () => {
    resolveCapture(CAPTURE_URI);
    await flushPendingWork();
  };
}

it('saves a capture of 1080 by 1350 pixels', async () => {
  const { fakes } = await renderComposer(squad);

  await pressControl('Save to Photos');

  await screen.findByText('Saved to Photos');
  expect(fakes.capturePng.mock.calls[0].slice(1)).toEqual([1080, 1350]);
  expect(fakes.saveImage).toHaveBeenCalledWith(CAPTURE_URI);
});

it('opens the share sheet with the capture', async () => {
  const { fakes } = await renderComposer(squad);

  await pressControl('Share');

  await waitFor(() => expect(fakes.shareImage).toHaveBeenCalledWith(CAPTURE_URI));
});

it.each(['Save to Photos', 'Share'])('counts an export after %s', async (buttonName) => {
  const { fakes } = await renderComposer(squad);

  await pressControl(buttonName);

  await waitFor(() => expect(fakes.storedValues.get(EXPORT_COUNT_KEY)).toBe('1'));
});

it('counts no export when the permission is denied', async () => {
  const { fakes } = await renderComposer(squad, { device: { isPhotoAccessDenied: true } });

  await pressControl('Save to Photos');

  await screen.findByText("Can't save to Photos");
  expect(fakes.storedValues.has(EXPORT_COUNT_KEY)).toBe(false);
});

it('saves once for a double tap', async () => {
  const { fakes } = await renderComposer(squad);
  const button = screen.getByRole('button', { name: 'Save to Photos' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Saved to Photos');
  expect(fakes.saveImage).toHaveBeenCalledTimes(1);
});

it('is busy during the capture', async () => {
  const { fakes } = await renderComposer(squad);
  deferCapture(fakes);
  fireImageLayout();

  await pressControl('Save to Photos');

  expect(await screen.findByRole('button', { name: 'Save to Photos', busy: true })).toBeDisabled();
});

it('opens no share sheet after the screen has closed', async () => {
  const { fakes } = await renderComposer(squad);
  const finishCapture = deferCapture(fakes);
  fireImageLayout();
  await pressControl('Share');

  await pressControl('Back');
  await finishCapture();

  expect(fakes.shareImage).not.toHaveBeenCalled();
});

it('retries a failed capture for the same destination', async () => {
  const { fakes } = await renderComposer(squad);
  fakes.capturePng.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));
  await pressControl('Share');

  await pressControl('Try again');

  await waitFor(() => expect(fakes.shareImage).toHaveBeenCalledTimes(1));
});

it('names a full disk as the cause', async () => {
  const { fakes } = await renderComposer(squad);
  fakes.saveImage.mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));

  await pressControl('Save to Photos');

  expect(await screen.findByText('Your phone is out of space')).toBeOnTheScreen();
});

describe('with a badge photo that is still loading', () => {
  async function startExport() {
    const { fakes } = await renderComposer({
      ...squad,
      badge: { ...squad.badge, photoFileName: 'badge.jpg' },
    });
    fireImageLayout();
    await pressControl('Save to Photos');
    await flushPendingWork();
    return fakes;
  }

  it('does not capture', async () => {
    const fakes = await startExport();

    expect(fakes.capturePng).not.toHaveBeenCalled();
  });

  it('saves the image once the photo has loaded', async () => {
    await startExport();
    const target = within(screen.getByTestId('capture-target'));

    fireEvent(target.getByTestId('badge-photo', { includeHiddenElements: true }), 'load');

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
  });
});
