// The import rules of docs/architecture.md.
import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');

const PURE_LAYERS = ['graphics', 'engine', 'data', 'types'];
const FEATURE_IMPORTS = [
  'store',
  'services',
  'components',
  'design-system',
  'i18n',
  'config.ts',
  ...PURE_LAYERS,
];

/** For each entry of src/, the other entries that it may import. An unlisted entry may import none. */
const ALLOWED_LAYERS = {
  'config.ts': ['types'],
  data: ['types'],
  engine: ['data', 'types'],
  graphics: ['engine', 'data', 'types'],
  services: ['config.ts', ...PURE_LAYERS],
  api: ['services', 'config.ts', ...PURE_LAYERS],
  store: ['api', 'services', 'config.ts', ...PURE_LAYERS],
  i18n: PURE_LAYERS,
  'design-system': PURE_LAYERS,
  components: ['design-system', 'i18n', ...PURE_LAYERS],
  features: FEATURE_IMPORTS,
  screens: ['features', ...FEATURE_IMPORTS],
  app: ['features', ...FEATURE_IMPORTS],
  navigation: ['screens', 'features', ...FEATURE_IMPORTS],
};

/** The only packages that each pure layer may import. */
const PURE_PACKAGES = {
  types: [],
  data: [],
  engine: ['valibot', 'fflate', '@scure/base', 'fastest-levenshtein'],
  graphics: ['colord'],
};

/** The React Native libraries that also run in the preview. All others count as native-only. */
const PORTABLE_LIBRARIES = [
  'gesture-handler',
  'keyboard-controller',
  'reanimated',
  'safe-area-context',
  'svg',
  'worklets',
];

/** The components that draw text inside a shape of fixed size. */
const TEXT_FITTING_COMPONENTS = ['images', 'PlayerMarker', 'Shirt', 'TeamBadge'];

const TOOLING_DIRECTORIES = ['dev', 'test', 'server', 'scripts', 'benchmarks'];

function listEntries(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory));
}

/** Every path in directory except that of its entries `names`. */
function listSiblings(directory, ...names) {
  return listEntries(directory)
    .filter((entry) => !names.includes(entry))
    .map((entry) => `${directory}/${entry}`);
}

const layerZones = listEntries('src').map((layer) => {
  const allowedLayers = ALLOWED_LAYERS[layer] ?? [];
  return {
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedLayers],
    message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
  };
});

const screenZones = listEntries('src/screens').map((screen) => ({
  target: `src/screens/${screen}`,
  from: 'src/screens',
  except: [screen],
  message: 'A screen imports no other screen. Move the shared code to src/features.',
}));

/** Options of import-x/no-restricted-paths. */
export const RESTRICTED_PATHS = {
  basePath: ROOT_DIRECTORY,
  zones: [
    ...layerZones,
    ...screenZones,
    {
      target: ['src', 'App.tsx', 'index.js'],
      from: TOOLING_DIRECTORIES,
      message: 'The app must not import tooling.',
    },
    {
      target: ['src', 'server'],
      from: ['App.tsx', 'index.js'],
      message: 'Only an entry point imports App.tsx.',
    },
    {
      target: ['App.tsx', 'index.js'],
      from: 'src/api',
      message: 'Only src/store imports src/api.',
    },
    {
      target: [
        'App.tsx',
        ...listSiblings('src', 'services'),
        ...listSiblings('src/services', 'native'),
      ],
      from: 'src/services/native',
      message: 'Only an entry point imports the native bindings. Use the injected services.',
    },
    {
      target: ['App.tsx', ...listSiblings('src', 'design-system')],
      from: 'src/design-system',
      except: ['index.ts'],
      message: 'Import the design system through its index.',
    },
    {
      target: 'src/design-system',
      from: [
        'src/data',
        ...listSiblings('src/types', 'badge.ts', 'settings.ts'),
        ...listSiblings('src/engine', 'formatting', 'math'),
        ...listSiblings('src/graphics', 'color', 'text'),
      ],
      message: 'The design system must not depend on squads, players or the pitch.',
    },
    {
      target: [
        ...listSiblings('src', 'graphics', 'components'),
        ...listSiblings('src/components', ...TEXT_FITTING_COMPONENTS),
      ],
      from: listSiblings(
        'src/graphics/text',
        'getTextBleed.ts',
        'minFontSize.ts',
        'needsSystemFont.ts',
      ),
      message: 'Width estimates are for the pitch and the images. Use layout and wrapping.',
    },
    {
      target: 'server',
      from: 'src',
      except: ['types', 'data', 'engine'],
      message: 'The server may import only src/types, src/data and src/engine.',
    },
    {
      target: 'server',
      from: TOOLING_DIRECTORIES.filter((directory) => directory !== 'server'),
      message: 'The server must not import tooling.',
    },
  ],
};

const ALERT_IMPORT = { name: 'react-native', importNames: ['Alert'], message: 'Use Dialog.' };
const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native$',
  message: 'Import icons one by one; the index adds 1.9 MB.',
};
const NATIVE_IMPORT = {
  regex: `^(react-native-(?!(${PORTABLE_LIBRARIES.join('|')})(/|$))|@react-native|@[^/]+/react-native-)`,
  message: 'Only src/services/native may import a native-only library.',
};
const SERVER_IMPORT = {
  regex: '^(fastify|@fastify/[^/]+|papaparse|tsx)(/|$)',
  message: 'Only the server may import its packages.',
};
const QUERY_IMPORT = {
  regex: '^@tanstack/react-query$',
  importNamePattern: '^use(Suspense)?(Infinite)?Quer(y|ies)$',
  message: 'Define each query, with its key, in src/store/queries.',
};

const APP_WIDE_RESTRICTIONS = [ICON_INDEX_IMPORT, SERVER_IMPORT];

function restrictPackages(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [ALERT_IMPORT] }] },
  };
}

/** A later entry replaces the earlier ones for its files. */
export const PACKAGE_CONFIGS = [
  restrictPackages(
    ['src/**', 'App.tsx', 'index.js'],
    [...APP_WIDE_RESTRICTIONS, NATIVE_IMPORT, QUERY_IMPORT],
  ),
  restrictPackages(['src/store/queries/**'], [...APP_WIDE_RESTRICTIONS, NATIVE_IMPORT]),
  restrictPackages(['src/services/native/**'], [...APP_WIDE_RESTRICTIONS, QUERY_IMPORT]),
  ...Object.entries(PURE_PACKAGES).map(([layer, packages]) =>
    restrictPackages(
      [`src/${layer}/**`],
      [
        {
          regex: `^(?!${['\\.', ...packages.map((name) => `${name}(/|$)`)].join('|')})`,
          message: `src/${layer} may import only these packages: ${packages.join(', ') || 'none'}.`,
        },
      ],
    ),
  ),
];
