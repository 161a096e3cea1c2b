import type { TestServer } from '../../support/test-server';

interface Operation {
  tags: string[];
  summary?: string;
  parameters?: { name: string }[];
}

/** Every route of the API, from its OpenAPI document. `name` is like `GET /orders/:id`. */
export async function listRoutes(server: TestServer) {
  const { body } = await server.anonymous.get('/openapi.json');
  return Object.entries<Record<string, Operation>>(body.paths).flatMap(([template, operations]) =>
    Object.entries(operations).map(([lowerCaseMethod, operation]) => {
      const method = lowerCaseMethod.toUpperCase();
      const path = template.replace(/\{(\w+)\}/g, ':$1');
      return { ...operation, method, path, name: `${method} ${path}`, audience: operation.tags[0] };
    }),
  );
}
