import { escapeHtml } from '../../../engine/render/html/escaping';
import type { FileEntry } from '../../api/filesApi';
import { PreviewFrame } from '../preview/PreviewFrame';

interface SvgFrameProps {
  file: FileEntry;
  onLoad: () => void;
  onError: () => void;
}

/** Shows an SVG image of any size and complexity as a visitor's browser does. */
export function SvgFrame({ file, onLoad, onError }: SvgFrameProps) {
  const html = `<img src="${escapeHtml(file.url)}" alt=""
    style="position: fixed; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain"
    onload="parent.postMessage('loaded', '*')" onerror="parent.postMessage('failed', '*')">`;

  return (
    <PreviewFrame
      html={html}
      accessibilityLabel={file.path}
      onMessage={status => (status === 'loaded' ? onLoad() : onError())}
    />
  );
}
