import { screen } from '@testing-library/react-native';

import { dependencies } from '../../../../package.json';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { entries, paragraphs } from '../licenses.generated.json';

/** Dependencies of the server and the install, which the app does not bundle. */
const UNBUNDLED_PACKAGE_NAMES = ['@fastify/static', 'fastify', 'papaparse', 'patch-package', 'tsx'];

it('lists every direct dependency of the app', () => {
  const listedNames = entries.map(({ name }) => name);

  const unlistedNames = Object.keys(dependencies).filter((name) => !listedNames.includes(name));

  expect(unlistedNames).toEqual(UNBUNDLED_PACKAGE_NAMES);
});

it('has a copyright notice for every entry', () => {
  const entriesWithoutNotice = entries.filter(
    ({ paragraphIndexes }) =>
      !paragraphIndexes.some((index) => /copyright/i.test(paragraphs[index])),
  );

  expect(entriesWithoutNotice).toEqual([]);
});

it("shows an entry's license text", async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Licences');

  await pressControl('Barlow, OFL-1.1');

  expect(await screen.findByText(/^Copyright .* Barlow Project Authors/)).toBeOnTheScreen();
});
