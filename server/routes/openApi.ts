import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { refusalSchema } from '@loyalty/core/api/common';
import type { RouteSpec } from '@loyalty/core/api/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { answerSchemaOf } from './ownedAnswers';

const BEARER = { type: 'http', scheme: 'bearer' } as const;
const FILE = z.string().meta({ format: 'binary' });

const describe = (spec: RouteSpec): FastifySchema => {
  const { role, summary, params, query, body, consumes, produces } = spec;
  return {
    summary,
    tags: [role],
    security: role === 'guest' ? [] : [{ [role === 'demo' ? 'admin' : role]: [] }],
    params,
    querystring: query,
    body: consumes ? (consumes.startsWith('multipart/') ? z.object({ file: FILE }) : FILE) : body,
    consumes: consumes ? [consumes] : undefined,
    response: {
      200: answerSchemaOf(spec) ?? { content: { [produces ?? '*/*']: { schema: FILE } } },
      default: refusalSchema,
    },
  };
};

/** Call it before mounting routes. The document is made from the route table, the first time that it is asked for. */
export const describeRoutes = async (app: FastifyInstance): Promise<void> => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Retail Loyalty Rewards', version: '1', description: 'Amounts are in euro cents. A refusal is `{code, message}`.' },
      components: { securitySchemes: { shopper: BEARER, till: BEARER, admin: BEARER } },
    },
    transform: route => {
      const spec = route.route.config?.spec;
      return jsonSchemaTransform({ ...route, schema: spec ? describe(spec) : { hide: true } });
    },
  });
};

export const mountApiDocs = async (scope: FastifyInstance): Promise<void> => {
  scope.get('/api/openapi.json', () => scope.swagger());
  await scope.register(swaggerUi, { routePrefix: '/api/docs', theme: { title: 'Retail Loyalty Rewards API' } });
};
