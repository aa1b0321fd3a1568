import { expect, type PreviewApp } from '../browser/previewApp';

/** Scrolls a virtualized list down until it renders text, and centers that text. */
export async function scrollListTo(
  { page }: PreviewApp,
  listTestId: string,
  text: string | RegExp,
) {
  const list = page.getByTestId(listTestId);
  const target = list.getByText(text, { exact: true });
  await expect(async () => {
    await list.hover();
    await page.mouse.wheel(0, 300);
    await expect(target).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
