import { expect, test } from '@playwright/test';
import { listPaths, readText } from '../native/projectFiles';
import { listAuditedRoutes } from './helpers/auditedRoutes';

const ROUTE_NAME_PATTERN = /<\w+\.Screen\s[^>]*?name="(\w+)"/g;

/** Excludes Tabs, a navigator: the focused route is always one of its children. */
function listRegisteredRoutes() {
  return listPaths('src/navigation', /\.tsx$/)
    .flatMap(path => [...readText(path).matchAll(ROUTE_NAME_PATTERN)])
    .map(([, routeName]) => routeName)
    .filter(routeName => routeName !== 'Tabs');
}

test('the tours audit every registered route', () => {
  const registeredRoutes = listRegisteredRoutes();
  const auditedRoutes = listAuditedRoutes();

  expect(registeredRoutes).toContain('Today');
  expect(
    registeredRoutes.filter(routeName => !auditedRoutes.includes(routeName)),
  ).toEqual([]);
});
