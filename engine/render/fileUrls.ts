/** Returns the URL of the file at the absolute `path`, which is written at `line` of a source. */
export type FileUrlResolver = (
  path: string,
  line: number | null,
) => string | undefined;

/**
 * Marks the URL of a style sheet, so that the server rewrites the paths inside it and limits its
 * rules to `scope` if that is not empty. Other files' URLs are returned unchanged.
 */
export function addStyleSheetScope(
  url: string,
  path: string,
  scope: string,
): string {
  if (!path.toLowerCase().endsWith('.css')) {
    return url;
  }
  return `${url}${url.includes('?') ? '&' : '?'}scope=${scope}`;
}
