import ts from 'typescript';

type ClassUsage = {className: string; location: string};

/** Matches `className`, `contentContainerClassName`, `variantClasses` and `SIZE_CLASS_NAMES`. */
const CLASS_HOLDER_NAME = /class(_?names?|es)?$/i;

function isClassHolder(node: ts.Node) {
  if (ts.isCallExpression(node)) {
    return node.expression.getText() === 'clsx';
  }
  const isNamed =
    ts.isJsxAttribute(node) || ts.isVariableDeclaration(node) || ts.isPropertyAssignment(node);
  return isNamed && CLASS_HOLDER_NAME.test(node.name.getText());
}

/** A string in a type or a comparison, such as `size === 'large'`, is not a class. */
function isClassFree(node: ts.Node) {
  const isComparison = ts.isBinaryExpression(node) && /^[=!]==$/.test(node.operatorToken.getText());
  return isComparison || ts.isTypeNode(node);
}

/** Lists the Tailwind classes that a source file passes to its components. */
export function findClassUsages(fileName: string, sourceText: string) {
  const sourceFile = ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true);
  const usages: ClassUsage[] = [];

  function visitNode(node: ts.Node, isInClassHolder: boolean) {
    if (isInClassHolder && (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))) {
      const {line} = sourceFile.getLineAndCharacterOfPosition(node.getStart());
      const classNames = node.text.match(/\S+/g) ?? [];
      usages.push(
        ...classNames.map(className => ({className, location: `${fileName}:${line + 1}`})),
      );
    }
    if (!isClassFree(node)) {
      node.forEachChild(child => visitNode(child, isInClassHolder || isClassHolder(node)));
    }
  }

  visitNode(sourceFile, false);
  return usages;
}
