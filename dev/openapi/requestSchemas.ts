import { validateInput, type InputSchema } from '@quadside/rules/common/validation';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { AnySchema } from 'yup';
import type { Route } from '../../server/src/http/defineRoute';

export const PATH_PARAMETER_PATTERN = /:(\w+)/g;

function convertInputSchema(schema?: InputSchema<unknown>): ReturnType<typeof convertSchema> {
  return schema ? convertSchema(schema as AnySchema) : {};
}

export function describeParameters(route: Route): object[] {
  const pathSchema = convertInputSchema(route.params);
  const querySchema = convertInputSchema(route.query);
  const pathParameters = [...route.path.matchAll(PATH_PARAMETER_PATTERN)].map(([, name = '']) => ({
    name,
    in: 'path',
    required: true,
    schema: pathSchema.properties?.[name] ?? { type: 'string' },
  }));
  const queryParameters = Object.entries(querySchema.properties ?? {}).map(([name, schema]) => ({
    name,
    in: 'query',
    required: querySchema.required?.includes(name) ?? false,
    schema,
  }));
  return [...pathParameters, ...queryParameters];
}

function describeMultipartBody(fieldsSchema: InputSchema<unknown>): object {
  const { properties, required = [] } = convertInputSchema(fieldsSchema);
  // A roster's pasted text replaces the file.
  const requiredParts = properties && 'text' in properties ? [] : ['file'];
  const schema = {
    type: 'object',
    properties: { file: { type: 'string', format: 'binary' }, ...properties },
    // receiveUpload defaults fileName to the name of the file part.
    required: [...requiredParts, ...required.filter((name) => name !== 'fileName')],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

export function describeRequestBody(route: Route): object | undefined {
  if (route.multipartFields) return describeMultipartBody(route.multipartFields);
  if (!route.body) return undefined;
  const schema = convertInputSchema(route.body);
  const required = !validateInput(route.body, {}).isValid;
  return { required, content: { 'application/json': { schema } } };
}
