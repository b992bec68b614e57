import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { ROLES } from '../../domain/accounts/access.js';
import * as replies from '../http/replies.js';
import { version } from '../version.js';
import { servePages } from './pages.js';

function describeRoute({ schema = {}, url, route, ...document }) {
  const { config = {} } = route;
  const described = {
    tags: [url.split('/')[1]],
    description: config.public
      ? 'Needs no token.'
      : `For: ${(config.roles ?? ROLES).join(', ')}.${config.noKeys ? ' Not for API keys.' : ''}`,
    security: config.public ? [] : [{ bearer: [] }],
    ...schema,
    response: { ...(schema.response ?? { '2xx': replies.anything }), default: replies.error },
  };
  return jsonSchemaTransform({ ...document, route, url, schema: described });
}

/** Publishes every route that is added after it: /openapi.json, and a page for it at /docs. */
export async function addOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Driver Dispatch', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT or API key' } },
      },
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
  app.register(async (scope) => {
    await servePages(scope);
    scope.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
    await scope.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Driver Dispatch API' } });
  });
}
