const FORBIDDEN_DIRECTORIES = [
  'dev/',
  'test/',
  'scripts/',
  'media/',
  'node_modules/react-native-web/',
];

/** `modulePaths` are relative to the project root. */
export function findForbiddenModules(modulePaths: readonly string[]): string[] {
  return modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.some(directory => modulePath.startsWith(directory)),
  );
}
