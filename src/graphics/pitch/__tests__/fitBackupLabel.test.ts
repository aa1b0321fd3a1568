import fc from 'fast-check';
import { fitBackupLabel } from '../fitBackupLabel';

const OPTIONS = {
  name: 'Alexander-Arnold',
  hasStatusIcon: false,
  backupCount: 1,
  maxWidth: 56,
  fontSize: 11,
  canWrap: true,
};

describe('fitBackupLabel', () => {
  it('keeps a short name within the reserved height', () => {
    expect(fitBackupLabel({ ...OPTIONS, name: 'Saka' }).excessHeight).toBe(0);
  });

  it('wraps a long name', () => {
    expect(fitBackupLabel(OPTIONS).lines).toEqual(['Alexander-', 'Arnold']);
  });

  it('truncates a long name when canWrap is false', () => {
    expect(fitBackupLabel({ ...OPTIONS, canWrap: false }).lines).toEqual(['Alexander…']);
  });

  it('truncates the name rather than the count of the other backups', () => {
    expect(
      fitBackupLabel({ ...OPTIONS, name: 'Szczepanski', backupCount: 3, canWrap: false }),
    ).toMatchObject({
      lines: [expect.stringMatching(/^Szcz.*…$/)],
      suffix: '+2',
    });
  });

  it('never draws a name below 10 pt', () => {
    const optionsArbitrary = fc.record({
      name: fc.string({ unit: 'grapheme', maxLength: 40 }),
      hasStatusIcon: fc.boolean(),
      backupCount: fc.integer({ min: 1, max: 12 }),
      maxWidth: fc.integer({ min: 30, max: 140 }),
      fontSize: fc.integer({ min: 9, max: 20 }),
      canWrap: fc.boolean(),
    });

    fc.assert(
      fc.property(optionsArbitrary, (labelOptions) => {
        expect(fitBackupLabel(labelOptions).nameFontSize).toBeGreaterThanOrEqual(10);
      }),
      { seed: 1 },
    );
  });
});
