import { render, screen } from '@testing-library/react-native';
import { QuotaMeter } from '..';

const COLORS = {
  foreign: 'blue',
  youngForeign: 'yellow',
  excess: 'red',
  empty: 'white',
  outline: 'black',
};

describe('QuotaMeter', () => {
  it('draws one cell for each player over the quota', () => {
    render(
      <QuotaMeter
        cells={['filled', 'excess', 'excess']}
        width={200}
        cellHeight={20}
        colors={COLORS}
      />,
    );

    expect(
      screen.getAllByTestId('meter-cell-excess', { includeHiddenElements: true }),
    ).toHaveLength(2);
  });
});
