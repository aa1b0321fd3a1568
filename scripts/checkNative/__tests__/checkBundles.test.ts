import { findDevelopmentModules } from '../checkBundles';

describe('findDevelopmentModules', () => {
  it.each(['dev/fakes/createFakeBilling.ts', 'test/builders.ts', 'src/store/__tests__/helper.ts'])(
    'finds %s',
    (sourcePath) => {
      expect(findDevelopmentModules([`/app/${sourcePath}`], '/app')).toEqual([sourcePath]);
    },
  );

  it("ignores a library's dev directory", () => {
    expect(findDevelopmentModules(['/app/node_modules/library/dev/index.js'], '/app')).toEqual([]);
  });

  it('ignores a dev directory above the project', () => {
    expect(findDevelopmentModules(['/home/dev/app/App.tsx'], '/home/dev/app')).toEqual([]);
  });
});
