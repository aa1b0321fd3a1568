import { render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { LineupPitch } from '..';
import { buildMember, buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { createFormatters } from '../../../i18n/createFormatters';
import { createI18n } from '../../../i18n/createI18n';
import { FormattersContext } from '../../../i18n/useFormatters';

const FORMATTERS = createFormatters({
  language: 'en',
  units: 'metric',
  currency: 'EUR',
  rates: [],
});
const HIDDEN = { includeHiddenElements: true };

const squad = buildSquad({
  starters: [
    buildMember({
      player: buildPlayer({
        id: 'goalkeeper',
        name: 'Valcourt',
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
      <FormattersContext value={FORMATTERS}>
        <LineupPitch squad={squad} width={1000} height={900} {...props} />
      </FormattersContext>
    </I18nextProvider>,
  );
}

describe('LineupPitch', () => {
  it('shows the name of a starter', () => {
    renderPitch();

    expect(screen.getByTestId('marker-name')).toHaveTextContent('Valcourt');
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
