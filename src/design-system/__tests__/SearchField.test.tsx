import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { SearchField } from '..';
import { createI18n } from '../../i18n/createI18n';

const SEVEN_WORDS = 'Raya White Saliba Gabriel Timber Rice Saka';

function changeText(previousText: string, text: string) {
  const callbacks = { onChangeText: jest.fn(), onPasteList: jest.fn() };
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SearchField label="Search" value={previousText} {...callbacks} />
    </I18nextProvider>,
  );
  fireEvent.changeText(screen.getByLabelText('Search'), text);
  return callbacks;
}

it('passes seven pasted words to onPasteList', () => {
  expect(changeText('', SEVEN_WORDS).onPasteList).toHaveBeenCalledWith(SEVEN_WORDS);
});

it('passes seven typed words to onChangeText', () => {
  const { onChangeText } = changeText(SEVEN_WORDS.slice(0, -1), SEVEN_WORDS);

  expect(onChangeText).toHaveBeenCalledWith(SEVEN_WORDS);
});

it('truncates a query at 80 characters', () => {
  expect(changeText('', 'a'.repeat(100)).onChangeText).toHaveBeenCalledWith('a'.repeat(80));
});
