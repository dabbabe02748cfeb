import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../../src/database/migrations.ts';
import { createLogger } from '../../src/logger.ts';
import { createTemporaryDatabase } from './postgres.ts';

/** Creates one migrated database per run, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase();
  try {
    await migrateDatabase(template.url, createLogger('error'));
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateName', template.name);
  return template.drop;
}
