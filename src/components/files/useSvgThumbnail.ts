import { useMemo } from 'react';
import { fetchText, type JsxAST } from 'react-native-svg';
import type { FileEntry } from '../../api/filesApi';
import type { Resource } from '../../api/Resource';
import { useResource } from '../../hooks/useResource';
import { isSvgImage } from './fileTypes';
import { parseSimpleSvg } from './parseSimpleSvg';

const MAX_SIZE_BYTES = 32 * 1024;

function getSvgSourceResource(file: FileEntry): Resource<string> {
  return {
    key: [file.databaseId, 'svg', file.storageId],
    fetch: async () => (await fetchText(file.url)) ?? '',
  };
}

/** The server has no thumbnail of an SVG image, so a small one serves as its own. Returns null for any other file. */
export function useSvgThumbnail(file: FileEntry | undefined): JsxAST | null {
  const { data: source } = useResource(
    file && isSvgImage(file) && file.sizeBytes <= MAX_SIZE_BYTES
      ? getSvgSourceResource(file)
      : null,
  );
  return useMemo(() => (source ? parseSimpleSvg(source) : null), [source]);
}
