import { transformSync, traverse, type types } from '@babel/core';

function getBodyStartOffset(worklet: types.Node | null | undefined, description: string): number {
  const body = worklet?.type === 'FunctionExpression' ? worklet.body : undefined;
  const [firstStatement] = body?.body ?? [];
  // The plugin wraps an arrow function's expression in a block that has no source location.
  const location =
    body?.loc ?? (firstStatement?.type === 'ReturnStatement' ? firstStatement.argument?.loc : null);
  if (!location) {
    throw new Error(`The compiled worklet ${description} has no source location`);
  }
  return location.start.index;
}

/**
 * Compiles source with the worklets plugin, which also converts gesture and animation callbacks.
 * Returns the offset in source at which each worklet's body starts.
 */
export function compileWorklets(source: string, filePath: string): Set<number> {
  const ast = transformSync(source, {
    filename: filePath,
    configFile: false,
    parserOpts: { plugins: filePath.endsWith('.tsx') ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: ['react-native-worklets/plugin'],
    ast: true,
    code: false,
  })?.ast;
  if (!ast) {
    throw new Error(`Babel returned no syntax tree for ${filePath}`);
  }
  const startOffsets = new Set<number>();
  traverse(ast, {
    // The plugin emits `const name = function () {…}; name.__workletHash = …`.
    MemberExpression({ node: { object, property }, scope }) {
      if (object.type === 'Identifier' && 'name' in property && property.name === '__workletHash') {
        const declarator = scope.getBinding(object.name)?.path.node;
        const worklet = declarator?.type === 'VariableDeclarator' ? declarator.init : null;
        startOffsets.add(getBodyStartOffset(worklet, `${object.name} in ${filePath}`));
      }
    },
  });
  return startOffsets;
}
