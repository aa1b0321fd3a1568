import { render, screen } from '@testing-library/react-native';

import { Text, ThemeProvider } from '..';

function renderText(themeOptions, textProps = {}) {
  render(
    <ThemeProvider colorScheme="light" language="en" textScale={1} {...themeOptions}>
      <Text testID="text" {...textProps}>
        ilk 11
      </Text>
    </ThemeProvider>,
  );
  return screen.getByTestId('text');
}

it('upper-cases a heading by the rules of the language', () => {
  expect(renderText({ language: 'tr' }, { variant: 'heading' })).toHaveTextContent('İLK 11');
});

it('renders a heading in Barlow Condensed ExtraBold', () => {
  expect(renderText({}, { variant: 'heading' })).toHaveStyle({
    fontFamily: 'BarlowCondensed-ExtraBold',
  });
});

it('lets the system scale text up to 200%', () => {
  expect(renderText({})).toHaveProp('maxFontSizeMultiplier', 2);
});

it('limits the system scale to maxScale', () => {
  expect(renderText({}, { maxScale: 1.25 })).toHaveProp('maxFontSizeMultiplier', 1.25);
});

it('keeps text at 10 pt when the system scale is below 1', () => {
  expect(renderText({ textScale: 0.8 }, { variant: 'micro' })).toHaveStyle({ fontSize: 10 / 0.8 });
});

it('uses the system font without letter spacing in Arabic', () => {
  expect(renderText({ language: 'ar' }, { variant: 'heading' })).toHaveStyle({
    fontFamily: undefined,
    fontWeight: '800',
    letterSpacing: 0,
  });
});

it('uses the system font for a script that Barlow lacks, in any language', () => {
  render(<Text>Зенит</Text>);

  expect(screen.getByText('Зенит')).toHaveStyle({ fontFamily: undefined, fontWeight: '500' });
});

it('gives a Vietnamese heading a line height that holds its stacked marks', () => {
  render(<Text variant="title">Thẻ cầu thủ</Text>);

  expect(screen.getByText('THẺ CẦU THỦ')).toHaveStyle({ fontSize: 23, lineHeight: 33 });
});
