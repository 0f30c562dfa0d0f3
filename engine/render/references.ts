/** A URL reference to one of the database's files or one of the site's pages. */
export interface LocalReference {
  /** Absolute, without `.` and `..` segments. */
  path: string;
  /** The query string and the fragment, each with its delimiter, or empty. */
  query: string;
  fragment: string;
}

const NON_LOCAL_PATTERN = /^([a-z][a-z\d+.-]*:|[/\\]{2}|[?#]|$)/i;
const PARTS_PATTERN = /^([^?#]*)([^#]*)(.*)$/s;

/**
 * Resolves `reference` against the absolute path `basePath`. Returns null if `reference` has a
 * scheme or a host, or has no path. The sandboxes have no `URL` class.
 */
export function resolveReference(
  reference: string,
  basePath: string,
): LocalReference | null {
  const text = reference.trim();
  if (NON_LOCAL_PATTERN.test(text)) {
    return null;
  }
  const [, path, query, fragment] = PARTS_PATTERN.exec(text)!;
  return { path: resolvePath(path, basePath), query, fragment };
}

function resolvePath(path: string, basePath: string): string {
  const segments = path.startsWith('/') ? [] : basePath.split('/').slice(1, -1);
  for (const segment of path.split('/')) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return `/${segments.join('/')}`;
}
