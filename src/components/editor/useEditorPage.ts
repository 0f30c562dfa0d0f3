import { useCallback, useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import type {
  EditorOptions,
  MessageFromEditor,
  MessageToEditor,
} from '../../../webview/editor/messages';
import type { WebViewHandle } from '../../services/DeviceControls';

/** A page that does not answer within this time has hung, and its last reported text is used. */
export const FLUSH_TIMEOUT_MS = 3000;

const messageSchema: z.ZodType<MessageFromEditor> = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('change'), value: z.string() }),
    z.object({ type: z.literal('focusChange'), isFocused: z.boolean() }),
    z.object({ type: z.literal('flushed'), requestId: z.number() }),
  ],
);

interface EditorPageState {
  value: string;
  options: EditorOptions;
  errorLine: number | null;
  onChange?: (value: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

/** Keeps the editor's page in step with the given state, and passes its edits back. */
export function useEditorPage({
  value,
  options,
  errorLine,
  onChange,
  onFocusChange,
}: EditorPageState) {
  const webViewRef = useRef<WebViewHandle>(null);
  const [loadCount, setLoadCount] = useState(0);
  const flushResolvers = useRef(new Map<number, () => void>());
  const lastRequestId = useRef(0);
  // The page's texts from the last one seen in `value` to its current one. `value` lags behind
  // fast typing, so only a value that is not among these is a change made by the app.
  const pageValues = useRef([value]);

  const sendMessage = useCallback((message: MessageToEditor) => {
    webViewRef.current?.postMessage(JSON.stringify(message));
  }, []);

  const getPageValue = () => pageValues.current[pageValues.current.length - 1];

  useEffect(() => {
    const index = pageValues.current.lastIndexOf(value);
    if (index === -1) {
      pageValues.current = [value];
      sendMessage({ type: 'setValue', value, isUndoable: true });
    } else {
      pageValues.current = pageValues.current.slice(index);
    }
  });

  // Compared as JSON, because reconfiguring the page closes its completion list.
  const optionsJson = JSON.stringify(options);
  useEffect(() => {
    sendMessage({ type: 'configure', options: JSON.parse(optionsJson) });
  }, [optionsJson, loadCount, sendMessage]);

  useEffect(() => {
    sendMessage({ type: 'setErrorLine', line: errorLine });
  }, [errorLine, loadCount, sendMessage]);

  function handleMessage(data: string) {
    const message = messageSchema.parse(JSON.parse(data));
    switch (message.type) {
      case 'ready':
        sendMessage({
          type: 'setValue',
          value: getPageValue(),
          isUndoable: false,
        });
        setLoadCount(count => count + 1);
        break;
      case 'change':
        pageValues.current.push(message.value);
        onChange?.(message.value);
        break;
      case 'focusChange':
        onFocusChange?.(message.isFocused);
        break;
      case 'flushed':
        flushResolvers.current.get(message.requestId)?.();
        break;
    }
  }

  function flushChanges(): Promise<void> {
    const requestId = ++lastRequestId.current;
    return new Promise(resolve => {
      const timer = setTimeout(finishFlush, FLUSH_TIMEOUT_MS);
      function finishFlush() {
        clearTimeout(timer);
        flushResolvers.current.delete(requestId);
        resolve();
      }
      flushResolvers.current.set(requestId, finishFlush);
      sendMessage({ type: 'flush', requestId });
    });
  }

  async function getValue(): Promise<string> {
    if (loadCount > 0) {
      await flushChanges();
    }
    return getPageValue();
  }

  return { webViewRef, handleMessage, sendMessage, getValue };
}
