import swagger from "@fastify/swagger";
import { toJsonSchema } from "@valibot/to-json-schema";
import type { FastifyInstance } from "fastify";
import type { GenericSchema } from "valibot";
import { description, version } from "../../package.json";
import { validatorOf } from "./requestShapes.ts";

function jsonSchemaOf(shape: unknown): unknown {
  const { $schema: _dialect, ...schema } = toJsonSchema(
    shape as GenericSchema,
    { errorMode: "ignore", typeMode: "output" },
  );
  return schema;
}

/** Has the routes' valibot shapes both validate requests and describe the API. */
export async function describeAndValidateRoutes(
  app: FastifyInstance,
): Promise<void> {
  app.setValidatorCompiler<GenericSchema>(({ schema }) => validatorOf(schema));
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Border Wait", description, version },
    },
    transform: ({ url, schema = { hide: true } }) => {
      const { params, querystring, response } = schema;
      return {
        url,
        schema: {
          ...schema,
          params: params && jsonSchemaOf(params),
          querystring: querystring && jsonSchemaOf(querystring),
          response:
            response &&
            Object.fromEntries(
              Object.entries(response).map(([status, shape]) => [
                status,
                jsonSchemaOf(shape),
              ]),
            ),
        },
      };
    },
  });
}
