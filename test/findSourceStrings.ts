import path from 'node:path';

import ts from 'typescript';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const KEY_PREFIX_PATTERN = /^\w+\.[\w.]*$/;

function getLiteralValues(type: ts.Type): string[] {
  const memberTypes = type.isUnion() ? type.types : [type];
  return memberTypes.flatMap((memberType) =>
    memberType.isLiteral() ? String(memberType.value) : [],
  );
}

function expandTemplate(template: ts.TemplateExpression, checker: ts.TypeChecker): string[] {
  return template.templateSpans.reduce(
    (prefixes, span) => {
      const values = getLiteralValues(checker.getTypeAtLocation(span.expression));
      return prefixes.flatMap((prefix) =>
        values.map((value) => prefix + value + span.literal.text),
      );
    },
    [template.head.text],
  );
}

/** Every string literal in src/, and every value that a dotted template can take by its types. */
export function findSourceStrings(): Set<string> {
  const { config } = ts.readConfigFile(path.join(ROOT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include: ['src'] },
    ts.sys,
    ROOT_DIRECTORY,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const strings = new Set<string>();

  function visitNode(node: ts.Node) {
    if (ts.isStringLiteral(node)) {
      strings.add(node.text);
    } else if (ts.isTemplateExpression(node) && KEY_PREFIX_PATTERN.test(node.head.text)) {
      expandTemplate(node, checker).forEach((value) => strings.add(value));
    }
    ts.forEachChild(node, visitNode);
  }

  fileNames.forEach((fileName) => visitNode(program.getSourceFile(fileName)));
  return strings;
}
