import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button, Dialog, OverlayProvider, ToastHost, useShowToast } from '..';
import { TOAST_DURATION_MS } from '../components/Overlay/useToastLifetime';

function ToastButton() {
  const showToast = useShowToast();
  return <Button label="Show" onPress={() => showToast({ tone: 'success', title: 'Saved' })} />;
}

function Layers({ isDialogVisible }) {
  return (
    <OverlayProvider>
      <ToastButton />
      <Dialog
        isVisible={isDialogVisible}
        title="Delete?"
        message=""
        confirmLabel="Yes"
        cancelLabel="No"
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
      />
      <ToastHost />
    </OverlayProvider>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a dialog that opens 1 ms before a toast expires', () => {
  beforeEach(() => {
    render(<Layers isDialogVisible={false} />);
    fireEvent.press(screen.getByRole('button', { name: 'Show' }));
    act(() => jest.advanceTimersByTime(TOAST_DURATION_MS - 1));
    screen.rerender(<Layers isDialogVisible />);
  });

  it('keeps the toast', () => {
    expect(screen.getByText('Saved', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("does not restart the toast's timer", () => {
    act(() => jest.advanceTimersByTime(1));

    expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
  });
});
