import { dropDatabase } from '@gadeuk/dev-server/dev-database';
import type { TestProject } from 'vitest/node';
import { createMigratedDatabase } from './test-database';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = await createMigratedDatabase();
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
