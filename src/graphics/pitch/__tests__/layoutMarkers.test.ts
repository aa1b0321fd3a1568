import fc from 'fast-check';
import { movedSquadArbitrary } from '../../../../test/slotMoves';
import { FORMATIONS, getFormation } from '../../../data/formations';
import { PITCH_STYLES, getPitchStyle } from '../../../data/pitchStyles';
import { findSlotAtPoint } from '../findSlotAtPoint';
import { layoutMarkers, type MarkerBox, type MarkerLayout } from '../layoutMarkers';

const PARAMETERS = { seed: 1, numRuns: 150 };

const layoutOptionsArbitrary = fc.record({
  formation: fc.oneof(fc.constantFrom(...FORMATIONS), movedSquadArbitrary),
  pitchStyle: fc.constantFrom(...PITCH_STYLES),
  hasBackupLine: fc.oneof(fc.boolean(), fc.array(fc.boolean(), { minLength: 11, maxLength: 11 })),
  width: fc.integer({ min: 130, max: 398 }),
  height: fc.integer({ min: 180, max: 540 }),
  textScale: fc.constantFrom(1, 1.2, 2),
});

const DEFAULT_OPTIONS = {
  formation: getFormation('4-3-3'),
  pitchStyle: getPitchStyle('stripes'),
  width: 358,
  height: 480,
};

function doBoxesOverlap(first: MarkerBox, second: MarkerBox) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function findOverlappingBoxes({ slots }: MarkerLayout) {
  return slots.filter((box) => slots.some((other) => other !== box && doBoxesOverlap(box, other)));
}

function findClippedBoxes({ slots }: MarkerLayout, view: { width: number; height: number }) {
  return slots.filter(
    ({ left, top, width, height }) =>
      left < 0 || top < 0 || left + width > view.width || top + height > view.height,
  );
}

function layoutEveryFormation(options: { width: number; height: number }) {
  return FORMATIONS.flatMap((formation) =>
    ['stripes', 'stadium'].map((styleId) =>
      layoutMarkers({
        ...options,
        formation,
        pitchStyle: getPitchStyle(styleId),
        hasBackupLine: true,
      }),
    ),
  );
}

describe('layoutMarkers', () => {
  it('never overlaps two markers', () => {
    fc.assert(
      fc.property(layoutOptionsArbitrary, (options) => {
        expect(findOverlappingBoxes(layoutMarkers(options))).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('keeps every marker inside the view', () => {
    fc.assert(
      fc.property(layoutOptionsArbitrary, (options) => {
        expect(findClippedBoxes(layoutMarkers(options), options)).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('keeps a slot that is further forward higher on the screen', () => {
    fc.assert(
      fc.property(layoutOptionsArbitrary, (options) => {
        const { slots } = layoutMarkers(options);
        const yPositions = options.formation.slots.map(({ y }, index) => ({
          fieldY: y,
          viewY: slots[index]?.centerY ?? NaN,
        }));
        expect(
          yPositions.every((first) =>
            yPositions.every(
              (second) => first.fieldY >= second.fieldY || first.viewY < second.viewY,
            ),
          ),
        ).toBe(true);
      }),
      PARAMETERS,
    );
  });

  describe.each([
    { phone: 'smallest', width: 296, height: 300 },
    { phone: 'largest', width: 406, height: 620 },
  ])('with every formation on the $phone phone', ({ width, height }) => {
    const layouts = layoutEveryFormation({ width, height });

    it('overlaps no markers', () => {
      expect(layouts.flatMap(findOverlappingBoxes)).toEqual([]);
    });

    it('clips no marker', () => {
      expect(layouts.flatMap((layout) => findClippedBoxes(layout, { width, height }))).toEqual([]);
    });
  });

  it('sizes labels for 10 pt or more on the smallest phone', () => {
    const fontSizes = layoutEveryFormation({ width: 296, height: 300 }).map(
      ({ fontSize }) => fontSize,
    );

    expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(10);
  });

  it('sizes labels for 9 pt or more on the smallest phone after any sequence of drops', () => {
    fc.assert(
      fc.property(movedSquadArbitrary, (formation) => {
        const layout = layoutMarkers({ ...DEFAULT_OPTIONS, formation, width: 296, height: 300 });

        expect(layout.fontSize).toBeGreaterThanOrEqual(9);
      }),
      PARAMETERS,
    );
  });

  it('separates stored slots that have the same position', () => {
    const formation = { slots: Array(11).fill({ x: 0.5, y: 0.5 }) };

    expect(findOverlappingBoxes(layoutMarkers({ ...DEFAULT_OPTIONS, formation }))).toEqual([]);
  });

  it('returns a box for each slot of a view that has no size', () => {
    expect(layoutMarkers({ ...DEFAULT_OPTIONS, width: 0, height: -4 }).slots).toHaveLength(11);
  });

  it('caps the text scale at 1.2', () => {
    expect(layoutMarkers({ ...DEFAULT_OPTIONS, textScale: 2 })).toEqual(
      layoutMarkers({ ...DEFAULT_OPTIONS, textScale: 1.2 }),
    );
  });
});

describe('findSlotAtPoint', () => {
  const layout = layoutMarkers(DEFAULT_OPTIONS);

  it('finds each slot at the center of its shirt', () => {
    fc.assert(
      fc.property(layoutOptionsArbitrary, (options) => {
        const randomLayout = layoutMarkers(options);
        const slotIndexes = randomLayout.slots.map(({ centerX, centerY }) =>
          findSlotAtPoint(randomLayout, centerX, centerY),
        );
        expect(slotIndexes).toEqual([...randomLayout.slots.keys()]);
      }),
      PARAMETERS,
    );
  });

  it('returns null for a point more than half a shirt from every slot', () => {
    expect(findSlotAtPoint(layout, 5, 475)).toBeNull();
  });

  it('returns null just below the pitch, beside the goalkeeper', () => {
    expect(findSlotAtPoint(layout, 179, 481)).toBeNull();
  });
});
