import ts from 'typescript';

export type JsonSchema = Record<string, unknown>;

export interface ConversionContext {
  checker: ts.TypeChecker;
  /** Collects the schema of every named type, which other schemas then reference. */
  namedSchemas: Map<string, { type: ts.Type; schema: JsonSchema }>;
}

const ABSENT_FLAGS = ts.TypeFlags.Undefined | ts.TypeFlags.Void;

export function isAbsentType(type: ts.Type): boolean {
  return Boolean(type.flags & ABSENT_FLAGS);
}

export function createReference(schemaName: string): JsonSchema {
  return { $ref: `#/components/schemas/${schemaName}` };
}

/** Returns undefined for anonymous and generic types, whose schemas are inlined. */
function getTypeName(type: ts.Type): string | undefined {
  if (type.aliasSymbol) return type.aliasTypeArguments ? undefined : type.aliasSymbol.name;
  return type.isClassOrInterface() ? type.symbol.name : undefined;
}

function convertUnion(context: ConversionContext, type: ts.UnionType): JsonSchema {
  const nonNullableType = type.getNonNullableType();
  if (nonNullableType !== type) {
    const schema = convertType(context, nonNullableType);
    const isNullable = type.types.some((member) => member.flags & ts.TypeFlags.Null);
    return isNullable ? { anyOf: [schema, { type: 'null' }] } : schema;
  }
  if (type.types.every((member) => member.isStringLiteral())) {
    // The checker orders members by first use, which unrelated edits would change.
    return { type: 'string', enum: type.types.map(({ value }) => value).sort() };
  }
  return { anyOf: type.types.map((member) => convertType(context, member)) };
}

function convertProperty(context: ConversionContext, property: ts.Symbol): JsonSchema {
  const { checker } = context;
  const description = ts.displayPartsToString(property.getDocumentationComment(checker));
  const schema = convertType(context, checker.getTypeOfSymbol(property));
  return description ? { ...schema, description } : schema;
}

function convertObject(context: ConversionContext, type: ts.Type): JsonSchema {
  const valueType = type.getStringIndexType();
  if (valueType) return { type: 'object', additionalProperties: convertType(context, valueType) };
  const properties = type.getProperties().toSorted((a, b) => a.name.localeCompare(b.name, 'en'));
  return {
    type: 'object',
    properties: Object.fromEntries(
      properties.map((property) => [property.name, convertProperty(context, property)]),
    ),
    required: properties
      .filter(({ flags }) => !(flags & ts.SymbolFlags.Optional))
      .map(({ name }) => name),
  };
}

function convertTypeInline(context: ConversionContext, type: ts.Type): JsonSchema {
  const { checker } = context;
  if (type.isStringLiteral() || type.isNumberLiteral()) return { const: type.value };
  if (type.flags & ts.TypeFlags.StringLike) return { type: 'string' };
  if (type.flags & ts.TypeFlags.NumberLike) return { type: 'number' };
  if (type.flags & ts.TypeFlags.BooleanLike) return { type: 'boolean' };
  if (type.flags & ts.TypeFlags.Null) return { type: 'null' };
  if (type.flags & ts.TypeFlags.Unknown) return {};
  if (type.isUnion()) return convertUnion(context, type);
  const itemType = checker.isArrayLikeType(type) && type.getNumberIndexType();
  if (itemType) return { type: 'array', items: convertType(context, itemType) };
  if (type.flags & ts.TypeFlags.StructuredType) return convertObject(context, type);
  throw new Error(`Type ${checker.typeToString(type)} has no JSON Schema equivalent`);
}

/** Converts an inferred type; the published generators accept only declared type names. */
export function convertType(context: ConversionContext, type: ts.Type): JsonSchema {
  const name = getTypeName(type);
  if (!name) return convertTypeInline(context, type);
  const existingEntry = context.namedSchemas.get(name);
  if (!existingEntry) {
    // Registered before its conversion, so that a recursive type terminates.
    const entry = { type, schema: {} };
    context.namedSchemas.set(name, entry);
    entry.schema = convertTypeInline(context, type);
  } else if (existingEntry.type !== type) {
    throw new Error(`Two different response types are named ${name}`);
  }
  return createReference(name);
}
