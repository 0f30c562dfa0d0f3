import { z } from 'zod';
import { escapeHtml } from '../../../engine/render/html/escaping';

/** Room for a text cell of 64 KB with JSON's escapes. */
const MAX_MESSAGE_LENGTH = 512 * 1024;
const MAX_MESSAGES_PER_SECOND = 200;

/**
 * Returns a page that shows `html` in a sandboxed iframe and forwards that frame's messages.
 *
 * Web views expose their native bridge to every frame. The app therefore accepts only messages that
 * start with `channelId`, which the sandboxed frame cannot read.
 */
export function createHostPage(html: string, channelId: string): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>iframe { position: fixed; top: 0; left: 0; width: 100%; height: 100%; border: 0 }</style>
<script>
  let messageCount = 0;
  setInterval(() => { messageCount = 0; }, 1000);
  addEventListener('message', event => {
    if (event.source !== frames[0] || ++messageCount > ${MAX_MESSAGES_PER_SECOND}) return;
    const json = JSON.stringify({ data: event.data });
    if (json.length <= ${MAX_MESSAGE_LENGTH}) ReactNativeWebView.postMessage('${channelId}' + json);
  });
</script>
<iframe sandbox="allow-scripts allow-forms allow-modals" srcdoc="${escapeHtml(html)}"></iframe>`;
}

const envelopeSchema = z.object({ data: z.unknown().optional() });

/** Returns null for a message that the host page did not send. */
export function parseHostMessage(
  message: string,
  channelId: string,
): z.infer<typeof envelopeSchema> | null {
  return message.startsWith(channelId)
    ? envelopeSchema.parse(JSON.parse(message.slice(channelId.length)))
    : null;
}
