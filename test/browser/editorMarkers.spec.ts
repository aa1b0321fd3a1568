import { getFormation } from '../../src/data/formations';
import { buildMember, buildPlayer, buildSquad } from '../builders';
import { expect, test } from './previewApp';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

/** The most rows, the widest rows and the default. layoutMarkers.test.ts covers every formation. */
const FORMATION_IDS = ['3-1-2-1-3', '3-2-5', '5-4-1', '4-3-3'];

const STARTER_NAMES = [
  ['Giorgi Mamardashvili', 'Mamardashvili'],
  ['Barış Yılmaz', 'Yılmaz'],
  ['Ridvan Yılmaz', 'Yılmaz'],
  ['Sokratis Papastathopoulos', 'Papastathopoulos'],
  ['Trent Alexander-Arnold', 'Alexander-Arnold'],
  ['Sergej Milinković-Savić', 'Milinković-Savić'],
  ['Alex Oxlade-Chamberlain', 'Oxlade-Chamberlain'],
  ['Alexis Mac Allister', 'Mac Allister'],
  ['Khvicha Kvaratskhelia', 'Kvaratskhelia'],
  ['Pierre-Emerick Aubameyang', 'Aubameyang'],
  ['Kerem Aktürkoğlu', 'Aktürkoğlu'],
];

const starters = STARTER_NAMES.map(([name, shortName], index) =>
  buildMember({
    player: buildPlayer({ id: `starter-${index}`, name, shortName, kitNumber: 88 }),
    status: 'injured',
  }),
);
const bench = ['Schlotterbeck', 'Gravenberch', 'Szoboszlai'].map((id) => buildPlayer({ id }));
const backupIdsBySlotIndex = starters.map(() => bench.map(({ id }) => id));

/** Runs in the page. Describes each overlap between two markers and each clipped part. */
async function findMarkerProblems(pitch: Element) {
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const tolerance = 0.5;
  const bounds = pitch.getBoundingClientRect();
  const markers = [...pitch.querySelectorAll('[data-testid="pitch-marker"]')];
  const parts = markers.flatMap((marker) =>
    [...marker.querySelectorAll('svg, [data-testid^="marker-"]')].map((element) => ({
      marker,
      element,
      box: element.getBoundingClientRect(),
    })),
  );
  const problems = markers.length === 11 ? [] : [`${markers.length} markers`];
  for (const { marker, element, box } of parts) {
    const margin = Math.min(
      box.left - bounds.left,
      bounds.right - box.right,
      box.top - bounds.top,
      bounds.bottom - box.bottom,
    );
    if (margin < -tolerance) {
      problems.push(`${marker.textContent} leaves the pitch`);
    }
    const textElements = [...element.querySelectorAll('div')];
    if (textElements.some((text) => text.scrollWidth > text.clientWidth + 1)) {
      problems.push(`${element.textContent} is clipped`);
    }
    for (const other of parts.filter((part) => part.marker !== marker)) {
      const overlap = Math.min(
        Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left),
        Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top),
      );
      if (overlap > tolerance) {
        problems.push(`${marker.textContent} overlaps ${other.marker.textContent}`);
      }
    }
  }
  return problems;
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const pitchStyleId of ['stripes', 'stadium']) {
  for (const viewport of VIEWPORTS) {
    test(`no marker overlaps or is clipped on the ${pitchStyleId} pitch at ${viewport.width}×${viewport.height}`, async ({
      app,
      page,
    }) => {
      const squad = buildSquad({ starters, bench, backupIdsBySlotIndex, pitchStyleId });
      await page.setViewportSize(viewport);
      await app.open({ squads: [squad] });
      await app.tapControl(squad.name);

      const problems: string[] = [];
      for (const { id, label } of FORMATION_IDS.map(getFormation)) {
        await page.getByLabel('Formation', { exact: true }).tap();
        await page.getByLabel(label, { exact: true }).tap();
        await page.locator('[aria-modal]').waitFor({ state: 'detached' });
        const pitchProblems = await page.getByTestId('editor-pitch').evaluate(findMarkerProblems);
        problems.push(...pitchProblems.map((problem) => `${id}: ${problem}`));
      }

      expect(problems).toEqual([]);
    });
  }
}
