import fc from 'fast-check';
import type { SchemaDescription, SchemaFieldDescription } from 'yup';
import {
  EXTREME_NUMBERS,
  EXTREME_TIMESTAMPS,
  headerArbitrary,
  malformedValueArbitrary,
  SPECIAL_TEXTS,
  UNDECLARED_KEYS,
} from './values';

type FieldPath = (string | number)[];

type Description = SchemaDescription & {
  fields?: Record<string, Description>;
  innerType?: Description;
};

interface Field {
  path: FieldPath;
  description: Description;
}

interface Mutation {
  path: FieldPath;
  value: unknown;
}

/** Lists the field at `path` and every field inside it. An array contributes its first item. */
export function listFields(
  schemaDescription: SchemaFieldDescription,
  path: FieldPath = [],
): Field[] {
  const description = schemaDescription as Description;
  const { fields = {}, innerType } = description;
  return [
    { path, description },
    ...Object.entries(fields).flatMap(([name, field]) => listFields(field, [...path, name])),
    ...(innerType ? listFields(innerType, [...path, 0]) : []),
  ];
}

/** Returns a copy of `input` with `value` at `path`, creating any missing parent. */
export function applyMutation(input: unknown, { path: [key, ...childPath], value }: Mutation) {
  if (key === undefined) return value;
  const child = applyMutation(input?.[key], { path: childPath, value });
  if (typeof key === 'number') return [child, ...(Array.isArray(input) ? input.slice(1) : [])];
  return { ...(typeof input === 'object' && input), [key]: child };
}

function createStringArbitrary({ oneOf, tests, meta }: Description, ids: string[]) {
  const testNames = tests.map(({ name }) => name);
  if (oneOf.length > 0) return fc.constantFrom(...oneOf);
  if (testNames.includes('uuid')) return fc.constantFrom(...ids);
  if (testNames.includes('timestamp')) return fc.constantFrom(...EXTREME_TIMESTAMPS);

  const textArbitrary = fc.string({
    unit: fc.constantFrom(...SPECIAL_TEXTS),
    minLength: 1,
    maxLength: 4,
  });
  const maxLength = meta?.jsonSchema?.maxLength ?? 1;
  const longestTextArbitrary = fc
    .constantFrom(...SPECIAL_TEXTS)
    .map((text) => [...text.repeat(maxLength)].slice(0, maxLength).join(''));
  return fc.oneof(textArbitrary, longestTextArbitrary);
}

/** Values of the field's own type, most of which pass validation and so reach the action. */
function createWellTypedArbitrary(description: Description, ids: string[]): fc.Arbitrary<unknown> {
  const { type, tests, fields, innerType } = description;
  const createChildArbitrary = (child: Description) => createWellTypedArbitrary(child, ids);

  if (innerType) return fc.array(createChildArbitrary(innerType), { maxLength: 3 });
  if (fields) {
    const entries = Object.entries(fields).map(([name, child]) => [
      name,
      createChildArbitrary(child),
    ]);
    const requiredKeys = Object.keys(fields).filter((name) => !fields[name].optional);
    return fc.record(Object.fromEntries(entries), { requiredKeys });
  }
  if (type === 'boolean') return fc.boolean();
  if (type === 'number') {
    const bounds = tests.flatMap(({ params }) => params?.min ?? params?.max ?? []);
    return fc.constantFrom(...bounds, ...EXTREME_NUMBERS);
  }
  return createStringArbitrary(description, ids);
}

/** One or two changes to a valid request. `ids` are those of stored rows of every kind. */
export function createMutationsArbitrary(fields: Field[], ids: string[]) {
  const buildMutation = (path: FieldPath, value: fc.Arbitrary<unknown>) =>
    fc.record({ path: fc.constant(path), value });
  const wellTypedValues = fields.map((field) =>
    buildMutation(field.path, createWellTypedArbitrary(field.description, ids)),
  );
  const malformedValues = fields.map(({ path }) => buildMutation(path, malformedValueArbitrary));
  const undeclaredKeys = fields
    .filter(({ description }) => description.fields)
    .flatMap(({ path }) =>
      UNDECLARED_KEYS.map((key) => buildMutation([...path, key], malformedValueArbitrary)),
    );

  const mutationArbitrary: fc.Arbitrary<Mutation> = fc.oneof(
    { weight: 10, arbitrary: fc.oneof(...wellTypedValues) },
    { weight: 3, arbitrary: fc.oneof(...malformedValues) },
    fc.oneof(...undeclaredKeys),
    headerArbitrary.map(([name, value]) => ({ path: ['headers', name], value })),
  );
  return fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 });
}
