import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fireBoardLayout, launchEditor } from '../editorActions';
import { pressControl, renderApp } from '../renderApp';
import { buildClubSquad } from '../seedDatabase';

async function runNamedAction(controlName: RegExp, actionLabel: string) {
  const control = await screen.findByRole('button', { name: controlName });
  const action = control.props.accessibilityActions.find(({ label }) => label === actionLabel);
  await act(async () =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: action.name } }),
  );
}

async function createClubSquad() {
  await renderApp();
  await pressControl('New squad');
  await pressControl('Create squad');
  await fireBoardLayout();
  await pressControl('Start from a real club');
  await pressControl(/^Süper Lig,/);
  await pressControl(/^Galatasaray,/);
  await pressControl('Replace current');
}

describe('through roles, labels and accessibility actions alone', () => {
  it('fills a new squad from a club and swaps two starters', async () => {
    await createClubSquad();

    await runNamedAction(/^Striker, Victor Osimhen/, 'Move to…');
    await pressControl('Right winger, Leroy Sané');

    expect(
      await screen.findByRole('button', { name: /^Striker, Leroy Sané, Number 10/ }),
    ).toBeOnTheScreen();
  });

  it('turns the foreign rule on and announces the verdict', async () => {
    await launchEditor({ ...buildClubSquad('galatasaray'), foreignRule: null });

    await pressControl('Foreign rule');
    await pressControl('Count foreign players', 'switch');
    await pressControl('Done');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Within the quota.'),
    );
  });

  it('shares the image', async () => {
    const { fakes } = await launchEditor(buildClubSquad('galatasaray'));

    await pressControl('Share');
    await screen.findByRole('button', { name: 'Save to Photos' });
    await pressControl('Share');

    await waitFor(() => expect(fakes.shareImage).toHaveBeenCalledTimes(1));
  });
});
