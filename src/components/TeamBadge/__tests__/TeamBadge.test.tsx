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
