import { z } from 'zod';
import type {
  ConsoleLevel,
  PreviewMessage,
  ScriptPosition,
} from '../../../engine/protocol/rendering';

/** A console call or an uncaught error in a preview. */
export interface ConsoleEntry extends ScriptPosition {
  level: ConsoleLevel;
  text: string;
}

const scriptOutput = {
  text: z.string(),
  source: z.enum(['js', 'html', 'headHtml']),
  componentName: z.string().nullable(),
  line: z.int().nullable(),
};

const previewMessageSchema: z.ZodType<PreviewMessage> = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('console'),
      level: z.enum(['log', 'info', 'warn', 'error']),
      ...scriptOutput,
    }),
    z.object({ type: z.literal('scriptError'), ...scriptOutput }),
    z.object({ type: z.literal('link'), href: z.string() }),
    z.object({ type: z.literal('formSubmit') }),
  ],
);

export function parsePreviewMessage(data: unknown): PreviewMessage | undefined {
  return previewMessageSchema.safeParse(data).data;
}
