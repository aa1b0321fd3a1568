import { fireEvent, render, screen } from '@testing-library/react-native';
import { TeamBadge } from '..';
import { buildSquad } from '../../../../test/builders';

const HIDDEN = { includeHiddenElements: true };
const { badge } = buildSquad({});

describe('TeamBadge', () => {
  it('shows the number 0', () => {
    render(<TeamBadge badge={{ ...badge, kitNumber: 0 }} size={100} />);

    expect(screen.getByText('0', HIDDEN)).toBeOnTheScreen();
  });

  it('keeps the initials of a small badge at 10 pt', () => {
    render(<TeamBadge badge={{ ...badge, initials: 'BJK' }} size={34} />);

    expect(screen.getByText('BJK', HIDDEN)).toHaveStyle({ fontSize: 10 });
  });

  it('omits a number whose roundel is too small for 10 pt', () => {
    render(<TeamBadge badge={{ ...badge, initials: 'BJK', kitNumber: 10 }} size={34} />);

    expect(screen.queryByText('10', HIDDEN)).toBeNull();
  });

  it('keeps the number of a small badge when minFontSize is 0', () => {
    render(
      <TeamBadge badge={{ ...badge, initials: 'BJK', kitNumber: 10 }} size={34} minFontSize={0} />,
    );

    expect(screen.getByText('10', HIDDEN)).toBeOnTheScreen();
  });

  it.each(['load', 'error'])("calls onPhotoSettled on the photo's %s event", (eventName) => {
    const onPhotoSettled = jest.fn();
    render(
      <TeamBadge
        badge={badge}
        size={100}
        photoUri="file:///photo.jpg"
        onPhotoSettled={onPhotoSettled}
      />,
    );

    fireEvent(screen.getByTestId('badge-photo', HIDDEN), eventName);

    expect(onPhotoSettled).toHaveBeenCalledTimes(1);
  });
});
