import path from 'node:path';
import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import { convertType, isAbsentType, type ConversionContext, type JsonSchema } from './typeSchemas';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));
const ROUTE_FACTORY_PATTERN = /^define\w*Route$/;

export const ERROR_TYPE_NAME = 'ErrorBody';

export interface ResponseSchemas {
  /** Keyed like `get /posts/:id`. The value is null if the handler returns nothing. */
  schemasByRoute: Map<string, JsonSchema | null>;
  namedSchemas: Record<string, JsonSchema>;
}

function createServerProgram(): ts.Program {
  const configPath = path.join(SERVER_DIRECTORY, 'tsconfig.json');
  const { config } = ts.readConfigFile(configPath, ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, SERVER_DIRECTORY);
  return ts.createProgram(fileNames, options);
}

function getStringProperty(literal: ts.ObjectLiteralExpression, name: string): string | undefined {
  const initializer = literal.properties
    .filter(ts.isPropertyAssignment)
    .find((property) => property.name.getText() === name)?.initializer;
  return initializer && ts.isStringLiteral(initializer) ? initializer.text : undefined;
}

function isRouteDefinition(node: ts.Node): node is ts.ObjectLiteralExpression {
  return (
    ts.isObjectLiteralExpression(node) &&
    ts.isCallExpression(node.parent) &&
    ROUTE_FACTORY_PATTERN.test(node.parent.expression.getText())
  );
}

function getHandlerResultType(checker: ts.TypeChecker, definition: ts.Node): ts.Type {
  const handler = checker.getTypeAtLocation(definition).getProperty('handle');
  const signature = handler && checker.getTypeOfSymbol(handler).getCallSignatures()[0];
  const resultType = signature && checker.getAwaitedType(signature.getReturnType());
  if (!resultType) throw new Error(`Route has no handle function: ${definition.getText()}`);
  return resultType;
}

/** Derives the response schema of each route from the return type of its handler. */
export function inferResponseSchemas(): ResponseSchemas {
  const program = createServerProgram();
  const checker = program.getTypeChecker();
  const context: ConversionContext = { checker, namedSchemas: new Map() };
  const schemasByRoute: ResponseSchemas['schemasByRoute'] = new Map();

  function visitNode(node: ts.Node): void {
    if (isRouteDefinition(node)) {
      const resultType = getHandlerResultType(checker, node);
      schemasByRoute.set(
        `${getStringProperty(node, 'method')} ${getStringProperty(node, 'path')}`,
        isAbsentType(resultType) ? null : convertType(context, resultType),
      );
    } else if (ts.isInterfaceDeclaration(node) && node.name.text === ERROR_TYPE_NAME) {
      convertType(context, checker.getTypeAtLocation(node));
    } else {
      node.forEachChild(visitNode);
    }
  }

  for (const fileName of program.getRootFileNames()) {
    program.getSourceFile(fileName)?.forEachChild(visitNode);
  }
  const namedSchemas = [...context.namedSchemas]
    .sort(([a], [b]) => a.localeCompare(b, 'en'))
    .map(([name, { schema }]) => [name, schema]);
  return { schemasByRoute, namedSchemas: Object.fromEntries(namedSchemas) };
}
