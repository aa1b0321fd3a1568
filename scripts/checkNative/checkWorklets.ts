import assert from 'node:assert/strict';
import path from 'node:path';

import ts from 'typescript';

import { compileWorklets } from './compileWorklets';
import { listFiles, readText } from './projectFiles';

const WORKLET_SOURCE_PATTERN = /worklet|react-native-(reanimated|gesture-handler)/;
/** JavaScript's built-ins, and the libraries whose functions run on the UI thread. */
const UI_THREAD_DECLARATION_PATTERN =
  /node_modules\/(typescript\/lib|react-native-(reanimated|worklets|gesture-handler))\//;

interface WorkletReport {
  workletCount: number;
  /** Each as `file:line callee`. A phone crashes on such a call, but Jest and browsers do not. */
  invalidCalls: string[];
}

function createProgram(filePaths: readonly string[]): ts.Program {
  const configFile = ts.readJsonConfigFile('tsconfig.json', readText);
  const { options } = ts.parseJsonSourceFileConfigFileContent(configFile, ts.sys, process.cwd());
  return ts.createProgram(filePaths, options);
}

function listDescendants(node: ts.Node): ts.Node[] {
  return node.getChildren().flatMap((child) => [child, ...listDescendants(child)]);
}

/** Includes functions passed by name, as in `items.map(format)`, except to the JavaScript thread. */
function listCalledExpressions({
  expression,
  arguments: callArguments,
}: ts.CallExpression): ts.Expression[] {
  return expression.getText() === 'scheduleOnRN' ? [] : [expression, ...callArguments];
}

function hasBodyAt(node: ts.Node, startOffset: number): boolean {
  const body = ts.isFunctionLike(node) && 'body' in node ? node.body : undefined;
  const innerBody = body && ts.isParenthesizedExpression(body) ? body.expression : body;
  return innerBody?.getStart() === startOffset;
}

function listWorklets(sourceFile: ts.SourceFile): ts.Node[] {
  const nodes = listDescendants(sourceFile);
  return [...compileWorklets(sourceFile.text, sourceFile.fileName)].map((startOffset) => {
    const worklet = nodes.find((node) => hasBodyAt(node, startOffset));
    assert.ok(worklet, `${sourceFile.fileName} has no function body at offset ${startOffset}`);
    return worklet;
  });
}

function formatCall(expression: ts.Expression): string {
  const sourceFile = expression.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(expression.getStart());
  return `${path.relative('.', sourceFile.fileName)}:${line + 1} ${expression.getText()}`;
}

/** A gesture with `runOnJS: true` calls its callbacks on the JavaScript thread. */
function listJavaScriptCallbacks(nodes: readonly ts.Node[]): ts.Expression[] {
  return nodes
    .filter(ts.isObjectLiteralExpression)
    .filter(({ properties }) =>
      properties.some((property) => property.getText() === 'runOnJS: true'),
    )
    .flatMap(({ properties }) => properties.filter(ts.isPropertyAssignment))
    .map(({ initializer }) => initializer);
}

/** Returns the values of every JSX attribute and object property that is named propName. */
function listPropValues(nodes: readonly ts.Node[], propName: string): ts.Node[] {
  return nodes
    .filter((node) => ts.isJsxAttribute(node) || ts.isPropertyAssignment(node))
    .filter(({ name }) => name.getText() === propName)
    .flatMap(
      ({ initializer }) =>
        (initializer && ts.isJsxExpression(initializer) ? initializer.expression : initializer) ??
        [],
    );
}

export function analyzeWorklets(filePaths: readonly string[]): WorkletReport {
  const program = createProgram(filePaths);
  const checker = program.getTypeChecker();
  const sourceFiles = filePaths.flatMap((filePath) => program.getSourceFile(filePath) ?? []);
  const nodes = sourceFiles.flatMap(listDescendants);
  const worklets = new Set(
    sourceFiles.filter(({ text }) => WORKLET_SOURCE_PATTERN.test(text)).flatMap(listWorklets),
  );

  /** Empty for an expression that is not a function. */
  function listDeclarations(expression: ts.Node): ts.Node[] {
    const signatures = checker
      .getTypeAtLocation(expression)
      .getNonNullableType()
      .getCallSignatures();
    return signatures.flatMap(({ declaration }) => declaration ?? []);
  }

  function runsOnUiThread(declaration: ts.Node): boolean {
    return (
      ts.findAncestor(declaration, (ancestor) => worklets.has(ancestor)) !== undefined ||
      UI_THREAD_DECLARATION_PATTERN.test(declaration.getSourceFile().fileName)
    );
  }

  /** A callback prop is callable when every function that is passed under its name is. */
  function isCallable(declaration: ts.Node): boolean {
    const { parent } = declaration;
    if (runsOnUiThread(declaration)) {
      return true;
    }
    const values = ts.isPropertySignature(parent)
      ? listPropValues(nodes, parent.name.getText())
      : [];
    return values.length > 0 && values.flatMap(listDeclarations).every(runsOnUiThread);
  }

  const javaScriptCallbacks = listJavaScriptCallbacks(nodes).flatMap(listDeclarations);
  const uiWorklets = [...worklets].filter((worklet) => !javaScriptCallbacks.includes(worklet));
  const calls = new Set(uiWorklets.flatMap(listDescendants).filter(ts.isCallExpression));
  return {
    workletCount: uiWorklets.length,
    invalidCalls: [...calls]
      .flatMap(listCalledExpressions)
      .filter((expression) => !listDeclarations(expression).every(isCallable))
      .map(formatCall),
  };
}

export function checkWorklets(): string {
  const filePaths = listFiles('src', /\.tsx?$/).filter(
    (filePath) => !filePath.includes('__tests__'),
  );
  const { workletCount, invalidCalls } = analyzeWorklets(filePaths);
  assert.ok(workletCount > 0, 'The worklets plugin compiled no worklet');
  assert.ok(
    invalidCalls.length === 0,
    `Worklets call functions that are not worklets:\n${invalidCalls.join('\n')}`,
  );
  return `${workletCount} worklets call only worklets`;
}
