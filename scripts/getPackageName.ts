/** Returns the name of the innermost npm package that contains `path`. */
export function getPackageName(path: string): string | undefined {
  return path
    .replaceAll('\\', '/')
    .match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];
}
