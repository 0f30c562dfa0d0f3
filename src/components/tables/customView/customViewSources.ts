import { z } from 'zod';

export const CUSTOM_VIEW_SOURCES = [
  { field: 'customHtml', language: 'html', icon: 'code-tags' },
  { field: 'customCss', language: 'css', icon: 'palette-outline' },
  { field: 'customJs', language: 'javascript', icon: 'code-braces' },
] as const;

export const customViewSchema = z.object({
  customHtml: z.string(),
  customCss: z.string(),
  customJs: z.string(),
});

export type CustomViewSources = z.infer<typeof customViewSchema>;
export type CustomViewField = keyof CustomViewSources;
