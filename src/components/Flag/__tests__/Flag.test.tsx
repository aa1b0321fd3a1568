import { render, screen } from '@testing-library/react-native';
import { Flag, findFlagXml } from '..';
import { NATION_CODES } from '../../../data/nations';
import { Icon } from '../../../design-system';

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
});
