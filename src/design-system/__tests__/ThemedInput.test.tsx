import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemedInput } from '../components/Field/ThemedInput';

function renderFocusedInput() {
  render(<ThemedInput label="Search" value="" selectTextOnFocus />);
  const input = screen.getByLabelText('Search');
  fireEvent(input, 'focus');
  return input;
}

it('disables selectTextOnFocus while focused, so that Android does not select typed text', () => {
  expect(renderFocusedInput()).toHaveProp('selectTextOnFocus', false);
});

it('enables selectTextOnFocus again after a blur', () => {
  const input = renderFocusedInput();

  fireEvent(input, 'blur');

  expect(input).toHaveProp('selectTextOnFocus', true);
});
