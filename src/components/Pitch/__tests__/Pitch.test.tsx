import { render, screen } from '@testing-library/react-native';
import { Pitch } from '..';
import { PITCH_STYLES } from '../../../data/pitchStyles';

describe('Pitch', () => {
  it('accepts a width of 0, before the first layout', () => {
    expect(() => render(<Pitch pitchStyleId="neon" width={0} height={300} />)).not.toThrow();
  });

  it.each(PITCH_STYLES.map(({ id }) => id))('draws the %s style with finite coordinates', (id) => {
    render(<Pitch pitchStyleId={id} width={296} height={300} />);

    expect(JSON.stringify(screen.toJSON())).not.toMatch(/NaN|Infinity/);
  });
});
