// Writes the OpenAPI file from the routes' schemas, and the client's types from that file.
import { writeFile } from 'node:fs/promises'
import { errorSchema } from '@dueday/api'
import swagger from '@fastify/swagger'
import Fastify from 'fastify'
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod'
import openapiTypes, { astToString } from 'openapi-typescript'
import { createContext } from '../src/create-context'
import { allRoutes } from '../src/features'
import { openSqlite } from '../src/repository/database/sqlite'
import type { Api } from '../src/transport/api'

const api = Fastify()
  .setValidatorCompiler(validatorCompiler)
  .setSerializerCompiler(serializerCompiler)
await api.register(swagger, {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Dueday', version: '1' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    security: [{ session: [] }],
  },
  transform: ({ schema = {}, ...document }) =>
    jsonSchemaTransform({
      ...document,
      schema: {
        ...schema,
        ...(document.route.config?.public && { security: [] }),
        response: Object.assign({ default: errorSchema }, schema.response),
      },
    }),
  transformObject: jsonSchemaTransformObject,
})

const context = createContext(openSqlite(':memory:'))
for (const add of allRoutes) await api.register(async (scope: Api) => add(scope, context))
await api.ready()

const contract = `${JSON.stringify(api.swagger(), null, 2)}\n`
const types = astToString(await openapiTypes(contract, { defaultNonNullable: false }))
await writeFile(new URL('../../docs/openapi.json', import.meta.url), contract)
await writeFile(
  new URL('../../packages/api/src/generated/paths.ts', import.meta.url),
  `// Written by \`npm run contract\`.\n${types}`,
)
