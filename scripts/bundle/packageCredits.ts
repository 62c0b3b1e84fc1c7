const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

function listPackageNames(modulePaths: readonly string[]): string[] {
  const packageNames = modulePaths.flatMap(
    modulePath => modulePath.match(PACKAGE_NAME_PATTERN)?.[1] ?? [],
  );
  return [...new Set(packageNames)];
}

/** The packages that own one of `modulePaths` and are not in `creditedNames`. */
export function findUncreditedPackages(
  modulePaths: readonly string[],
  creditedNames: readonly string[],
): string[] {
  return listPackageNames(modulePaths).filter(
    name => !creditedNames.includes(name),
  );
}

/** The `creditedNames` that own none of `modulePaths`. */
export function findUnbundledPackages(
  modulePaths: readonly string[],
  creditedNames: readonly string[],
): string[] {
  const packageNames = listPackageNames(modulePaths);
  return creditedNames.filter(name => !packageNames.includes(name));
}
