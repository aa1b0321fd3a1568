export const DURATIONS_MS = { press: 120, entry: 200, sheet: 280 } as const;
