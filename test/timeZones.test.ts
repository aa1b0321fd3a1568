import { execFileSync } from 'node:child_process';

/** A process has one time zone, so each expression runs in a process of its own. */
function evaluateInTimeZone(timeZone: string, expression: string) {
  const script = `
    const { toCalendarDate, toLocalNoon } = require('./src/engine/formatting/calendarDate.ts');
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

describe("the native date picker's conversions", () => {
  it('read 00:30 in Istanbul as that day, though it is the day before in UTC', () => {
    const expression = "toCalendarDate(new Date('2002-12-31T22:30:00Z'))";

    expect(evaluateInTimeZone('Europe/Istanbul', expression)).toBe('2003-01-01');
  });

  it('reopen a date in São Paulo on the same day', () => {
    const expression = "toLocalNoon('2003-01-01').toDateString()";

    expect(evaluateInTimeZone('America/Sao_Paulo', expression)).toBe('Wed Jan 01 2003');
  });
});
