import { z } from 'zod';
import type {
  ConsoleLevel,
  PreviewMessage,
} from '../../../engine/protocol/rendering';

/** A console call or an uncaught error in a preview. */
export interface ConsoleEntry {
  level: ConsoleLevel;
  text: string;
  componentName: string | null;
  line: number | null;
}

const scriptOutput = {
  text: z.string(),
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
