import { render, screen } from '@testing-library/react-native';
import { Flag, findFlagXml } from '..';
import { NATION_CODES } from '../../../data/nations';
import { Icon, INK, ThemeProvider } from '../../../design-system';
import { DARK_COLORS } from '../../../design-system/tokens/colors';

describe('Flag', () => {
  it('has a drawing for every nation', () => {
    expect(NATION_CODES.filter((code) => findFlagXml(code) === undefined)).toEqual([]);
  });

  it('has a different drawing for each UK nation', () => {
    expect(new Set(['ENG', 'SCO', 'WAL', 'NIR'].map(findFlagXml)).size).toBe(4);
  });

  it('draws a question mark for an unknown nation', () => {
    render(<Flag nationCode="???" width={30} />);

    expect(screen.UNSAFE_getByType(Icon).props.name).toBe('question');
  });

  it.each([
    [false, DARK_COLORS.outline],
    [true, INK],
  ])('in the dark theme with ignoresTheme %s has the outline %s', (ignoresTheme, borderColor) => {
    render(
      <ThemeProvider colorScheme="dark" language="en" textScale={1}>
        <Flag nationCode="DEU" width={30} ignoresTheme={ignoresTheme} />
      </ThemeProvider>,
    );

    expect(screen.getByTestId('flag-DEU', { includeHiddenElements: true })).toHaveStyle({
      borderColor,
    });
  });
});
