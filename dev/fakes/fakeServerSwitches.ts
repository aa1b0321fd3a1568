export const FAKE_SERVER_PORT = 8090;

export const FAKE_SERVER_FAILURES = [
  'none',
  'offline',
  'error',
  'refusal',
  'truncated',
  'captivePortal',
  'newerSchema',
  'tooLarge',
] as const;
export type FakeServerFailure = (typeof FAKE_SERVER_FAILURES)[number];

/** The body of GET /dev/switches. PUT /dev/switches takes any subset. */
export interface FakeServerSwitches {
  delayMs: number;
  /** 'truncated' and 'newerSchema' affect only the snapshot; the others affect both /db routes. */
  failure: FakeServerFailure;
  isSecondVersion: boolean;
}

export const DEFAULT_FAKE_SERVER_SWITCHES: FakeServerSwitches = {
  delayMs: 0,
  failure: 'none',
  isSecondVersion: false,
};
