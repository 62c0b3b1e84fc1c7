const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** The packages that own one of `modulePaths` and are not in `creditedNames`. */
export function findUncreditedPackages(
  modulePaths: readonly string[],
  creditedNames: readonly string[],
): string[] {
  const packageNames = modulePaths.flatMap(
    modulePath => modulePath.match(PACKAGE_NAME_PATTERN)?.[1] ?? [],
  );
  return [...new Set(packageNames)].filter(
    name => !creditedNames.includes(name),
  );
}
