import { findTextFaults } from './findTextFaults';
import { expect, test } from './previewApp';

test.use({ isPageShared: false });

const SCALED_TEXT = '<div style="transform: scale(0.8)"><p style="font-size: 12px">Saka</p></div>';

const CASES = [
  { subject: 'text of 10 px', html: '<p style="font-size: 10px">Saka</p>', expectedFaults: [] },
  {
    subject: 'text that a transform scales below 10 px',
    html: SCALED_TEXT,
    expectedFaults: ['below 10 px: Saka'],
  },
  {
    subject: 'the preview of an exported image',
    html: `<div data-testid="scaled-image">${SCALED_TEXT}</div>`,
    expectedFaults: [],
  },
  {
    subject: 'a placeholder wider than its search field',
    html: '<input role="searchbox" placeholder="Search nations" style="width: 40px">',
    expectedFaults: ['clipped placeholder: Search nations'],
  },
];

for (const { subject, html, expectedFaults } of CASES) {
  test(`findTextFaults ${expectedFaults.length > 0 ? 'reports' : 'accepts'} ${subject}`, async ({
    page,
  }) => {
    await page.setContent(`<meta name="viewport" content="width=device-width">${html}`);

    expect(await page.locator('body').evaluate(findTextFaults)).toEqual(expectedFaults);
  });
}
