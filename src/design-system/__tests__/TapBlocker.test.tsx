import { act, render, screen } from '@testing-library/react-native';

import { Dialog, OverlayProvider, TapBlocker } from '..';
import { TAP_BLOCK_DURATION_MS } from '../components/Overlay/overlayStore';

function DialogInTapBlocker({ isVisible }) {
  return (
    <OverlayProvider>
      <TapBlocker>
        <Dialog
          isVisible={isVisible}
          title="Delete?"
          message=""
          confirmLabel="Yes"
          cancelLabel="No"
          onConfirm={jest.fn()}
          onCancel={jest.fn()}
        />
      </TapBlocker>
    </OverlayProvider>
  );
}

/** Runs the responder system's capture phase over the ancestors of the confirm button. */
function isTouchCaptured() {
  let element = screen.getByRole('button', { name: 'Yes' });
  while (element && !element.props.onStartShouldSetResponderCapture?.()) {
    element = element.parent;
  }
  return element !== null;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('captures a touch on a dialog that has just opened', () => {
  render(<DialogInTapBlocker isVisible />);

  act(() => jest.advanceTimersByTime(TAP_BLOCK_DURATION_MS - 1));

  expect(isTouchCaptured()).toBe(true);
});

it('does not capture a touch after TAP_BLOCK_DURATION_MS', () => {
  render(<DialogInTapBlocker isVisible />);

  act(() => jest.advanceTimersByTime(TAP_BLOCK_DURATION_MS));

  expect(isTouchCaptured()).toBe(false);
  expect(screen.queryByTestId('tap-blocker')).toBeNull();
});

it('covers the screen behind a dialog that has just closed', () => {
  render(<DialogInTapBlocker isVisible />);
  act(() => jest.advanceTimersByTime(TAP_BLOCK_DURATION_MS));

  screen.rerender(<DialogInTapBlocker isVisible={false} />);
  act(() => jest.advanceTimersByTime(TAP_BLOCK_DURATION_MS - 1));

  expect(screen.getByTestId('tap-blocker')).toBeOnTheScreen();
});
