import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from '@playwright/test';

/** Holds one empty file per route. All workers share it, and Playwright deletes it before each run. */
function getRouteDirectory() {
  return join(test.info().project.outputDir, 'audited-routes');
}

export async function recordAuditedRoute(page) {
  // React Navigation sets the document title to the focused route's name.
  const routeName = await page.title();
  mkdirSync(getRouteDirectory(), { recursive: true });
  writeFileSync(join(getRouteDirectory(), routeName), '');
}

export function listAuditedRoutes() {
  return readdirSync(getRouteDirectory());
}
