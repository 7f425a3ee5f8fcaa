import { errorResponseSchema, type Route } from '@flight-logger/contract';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const JSON_TYPE = 'application/json';

/** A request is described as its schema's input, and a response as its output. */
function convertSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

function describeParameters(schema: z.ZodType | undefined, location: 'path' | 'query'): object[] {
  if (!schema) {
    return [];
  }
  const { properties = {}, required = [] } = convertSchema(schema, 'input');
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: location === 'path' || required.includes(name),
    schema: propertySchema,
  }));
}

function describeRequestContent(body: z.ZodType, bodyFormat: Route['bodyFormat']): object {
  if (bodyFormat === 'bytes') {
    return { 'application/octet-stream': {} };
  }
  const media = { schema: convertSchema(body, 'input') };
  return bodyFormat === 'jsonOrForm'
    ? { [JSON_TYPE]: media, 'application/x-www-form-urlencoded': media }
    : { [JSON_TYPE]: media };
}

function describeSuccess({ response, responseContentType }: Route): object {
  if (response) {
    const content = { [JSON_TYPE]: { schema: convertSchema(response, 'output') } };
    return { 200: { description: 'Success', content } };
  }
  return responseContentType
    ? { 200: { description: 'Success', content: { [responseContentType]: {} } } }
    : { 204: { description: 'Success' } };
}

function describeOperation(operationId: string, route: Route): object {
  return {
    operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    parameters: [
      ...describeParameters(route.params, 'path'),
      ...describeParameters(route.query, 'query'),
    ],
    requestBody: route.body && {
      required: !route.body.safeParse(undefined).success,
      content: describeRequestContent(route.body, route.bodyFormat),
    },
    responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/Error' } },
  };
}

export function createOpenApiDocument(routeByName: Record<string, Route>, version: string): object {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries(routeByName)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(name, route) };
  }
  const errorContent = { [JSON_TYPE]: { schema: convertSchema(errorResponseSchema, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Flight Logger', version },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Error: { description: 'Error', content: errorContent } },
    },
  };
}
