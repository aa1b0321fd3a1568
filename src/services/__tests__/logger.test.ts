import { consoleLogger } from '../logger';

function getLogEntry(error: unknown) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  consoleLogger.logError('saveSquad', error);
  const entry = consoleError.mock.lastCall?.[0];
  consoleError.mockRestore();
  return entry;
}

describe('consoleLogger', () => {
  it('writes the operation, the message and the stack', () => {
    expect(getLogEntry(new RangeError('disk is full'))).toMatch(
      /^\[Squadsheet\] saveSquad failed: RangeError: disk is full\nat .*logger\.test/,
    );
  });

  it("writes a native module's error code", () => {
    const error = Object.assign(new Error('Denied'), { code: 'E_DENIED' });

    expect(getLogEntry(error)).toContain('Error: Denied (code E_DENIED)');
  });

  it('writes the cause', () => {
    const error = new Error('Download failed', { cause: new Error('Connection lost') });

    expect(getLogEntry(error)).toContain('Caused by Error: Connection lost');
  });

  it('writes a thrown value that is not an Error', () => {
    expect(getLogEntry('timeout')).toBe('[Squadsheet] saveSquad failed: timeout');
  });
});
