import { render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  Dialog,
  OverlayProvider,
  ScreenKeyboardAvoidingView,
  Text,
  useIsKeyboardVisible,
} from '..';

function KeyboardStatus() {
  return <Text>{useIsKeyboardVisible() ? 'visible' : 'hidden'}</Text>;
}

function renderWithKeyboard({ isDialogVisible }) {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true }));
  render(
    <OverlayProvider>
      <ScreenKeyboardAvoidingView testID="screens">
        <KeyboardStatus />
      </ScreenKeyboardAvoidingView>
      <Dialog
        isVisible={isDialogVisible}
        title="Discard?"
        message="Your text will be lost."
        confirmLabel="Yes"
        cancelLabel="No"
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
      />
    </OverlayProvider>,
  );
}

it.each([
  { isDialogVisible: false, expectedStatus: 'visible' },
  { isDialogVisible: true, expectedStatus: 'hidden' },
])(
  'reports the keyboard as $expectedStatus to a screen when isDialogVisible is $isDialogVisible',
  ({ isDialogVisible, expectedStatus }) => {
    renderWithKeyboard({ isDialogVisible });

    expect(screen.getByText(expectedStatus, { includeHiddenElements: true })).toBeOnTheScreen();
  },
);

it('offsets the keyboard out of the window for the screens under a modal', () => {
  renderWithKeyboard({ isDialogVisible: true });

  expect(screen.getByTestId('screens', { includeHiddenElements: true })).toHaveProp(
    'keyboardVerticalOffset',
    -Dimensions.get('window').height,
  );
});

it("delivers the first tap to a dialog's button while the keyboard is open", () => {
  renderWithKeyboard({ isDialogVisible: true });

  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});
