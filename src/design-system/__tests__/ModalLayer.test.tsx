import { render, screen, waitFor } from '@testing-library/react-native';
import { useId } from 'react';
import { Modal, Platform } from 'react-native';

import { Dialog, OverlayProvider } from '..';

function Dialogs({ visibleTitle }) {
  return (
    <OverlayProvider>
      {['FIRST', 'SECOND'].map((title) => (
        <Dialog
          key={title}
          isVisible={title === visibleTitle}
          title={title}
          message={`Opened as ${visibleTitle}`}
          confirmLabel="Yes"
          cancelLabel="No"
          onConfirm={jest.fn()}
          onCancel={jest.fn()}
        />
      ))}
    </OverlayProvider>
  );
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  it('does not present the next modal while the previous one is closing', () => {
    render(<Dialogs visibleTitle="FIRST" />);

    screen.rerender(<Dialogs visibleTitle="SECOND" />);

    expect(screen.queryByText('SECOND')).toBeNull();
  });

  it('presents the next modal after the previous one has closed', async () => {
    render(<Dialogs visibleTitle="FIRST" />);

    screen.rerender(<Dialogs visibleTitle="SECOND" />);

    expect(await screen.findByText('SECOND')).toBeOnTheScreen();
    expect(screen.queryByText('FIRST', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the last content during the exit transition', () => {
    render(<Dialogs visibleTitle="FIRST" />);

    screen.rerender(<Dialogs visibleTitle={null} />);

    expect(screen.getByText('Opened as FIRST', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

it('presents a modal again when iOS has not shown it', async () => {
  const renderedAttempts = new Set();
  jest.mocked(Modal).mockImplementation(function UnpresentedModal() {
    renderedAttempts.add(useId());
    return null;
  });

  render(<Dialogs visibleTitle="FIRST" />);

  await waitFor(() => expect(renderedAttempts.size).toBe(2));
});
