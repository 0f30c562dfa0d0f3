export const ROOT_PATH = '/';

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || ROOT_PATH;
}

/** Returns the lowercase extension without its dot, or an empty string. */
export function getExtension(path: string): string {
  return /.\.(\w+)$/.exec(getBaseName(path))?.[1].toLowerCase() ?? '';
}

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === ROOT_PATH ? `/${name}` : `${directoryPath}/${name}`;
}

export function isDescendantPath(path: string, directoryPath: string): boolean {
  return path.startsWith(joinPath(directoryPath, ''));
}
