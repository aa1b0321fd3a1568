import { render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { LineupPitch } from '..';
import { buildMember, buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { createI18n } from '../../../i18n/createI18n';

const HIDDEN = { includeHiddenElements: true };

const squad = buildSquad({
  starters: [
    buildMember({
      player: buildPlayer({
        id: 'keeper',
        name: 'Valcourt',
        birthDate: '2000-01-01',
        nationalityCode: 'FRA',
      }),
      status: 'injured',
    }),
  ],
  bench: buildPlayers(3, 'backup'),
  backupIdsBySlotIndex: { 0: ['backup-1', 'backup-2', 'backup-3'] },
});

function renderPitch(props: Partial<ComponentProps<typeof LineupPitch>> = {}) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <LineupPitch squad={squad} width={1000} height={900} today="2027-01-10" {...props} />
    </I18nextProvider>,
  );
}

describe('LineupPitch', () => {
  it('shows only the name when the toggles are off', () => {
    renderPitch();

    expect(screen.getByTestId('marker-name')).toHaveTextContent('Valcourt');
  });

  it('shows the role and the age when both toggles are on', () => {
    renderPitch({ showAges: true, showPositions: true });

    expect(screen.getByText('GK · 27')).toBeOnTheScreen();
  });

  it('shows the flag when showFlags is on', () => {
    renderPitch({ showFlags: true });

    expect(screen.getByTestId('flag-FRA', HIDDEN)).toBeOnTheScreen();
  });

  it('marks an injured player', () => {
    renderPitch();

    expect(screen.getByTestId('status-icon-injured', HIDDEN)).toBeOnTheScreen();
  });

  it('names the first backup and counts the others', () => {
    renderPitch();

    expect(screen.getByTestId('marker-backup')).toHaveTextContent('backup-1+2');
  });

  it('hides backups when showBackups is off', () => {
    renderPitch({ showBackups: false });

    expect(screen.queryByTestId('marker-backup')).toBeNull();
  });

  it('labels an empty slot with its role', () => {
    renderPitch();

    expect(screen.getByText('ST', HIDDEN)).toBeOnTheScreen();
  });
});
