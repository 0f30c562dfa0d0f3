import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';
import type { EditorAppearance, EditorColors } from './messages';

const FONT_FAMILY = 'Menlo, monospace';

function createHighlightStyle(colors: EditorColors): HighlightStyle {
  return HighlightStyle.define([
    {
      tag: [
        tags.keyword,
        tags.typeName,
        tags.className,
        tags.standard(tags.name),
      ],
      color: colors.primary,
    },
    { tag: [tags.string, tags.regexp], color: colors.success },
    {
      tag: [tags.number, tags.unit, tags.bool, tags.null, tags.color],
      color: colors.warning,
    },
    { tag: tags.comment, color: colors.textMuted, fontStyle: 'italic' },
  ]);
}

export function createTheme({
  colors,
  isDark,
  fontSize,
}: EditorAppearance): Extension {
  const theme = EditorView.theme(
    {
      '&': {
        height: '100vh',
        color: colors.text,
        backgroundColor: colors.surface,
        fontSize: `${fontSize}px`,
      },
      '&.cm-focused': { outline: 'none' },
      '.cm-scroller': { fontFamily: FONT_FAMILY, lineHeight: '1.55' },
      '.cm-content': { padding: '12px 0', caretColor: colors.primary },
      '.cm-line': { padding: '0 12px 0 6px' },
      '.cm-gutters': {
        border: 'none',
        color: colors.textMuted,
        backgroundColor: colors.surface,
      },
      '.cm-lineNumbers .cm-gutterElement': {
        minWidth: '32px',
        padding: '0 4px 0 8px',
      },
      '.cm-placeholder, .cm-templateComment, .cm-templateComment *': {
        color: colors.textMuted,
        fontStyle: 'italic',
      },
      '.cm-errorLine': {
        background: `linear-gradient(90deg, ${colors.danger} 2px, ${colors.dangerSoft} 0) border-box`,
      },
      '.cm-templateTag, &.cm-focused .cm-matchingBracket': {
        borderRadius: '3px',
        backgroundColor: colors.primarySoft,
      },
      // A completion that was requested just before the editor lost the focus still opens.
      '&:not(.cm-focused) .cm-tooltip': { display: 'none' },
      '.cm-tooltip': {
        overflow: 'hidden',
        border: `1px solid ${colors.border}`,
        borderRadius: '6px',
        backgroundColor: colors.surfaceMuted,
      },
      '.cm-tooltip.cm-tooltip-autocomplete > ul': {
        minWidth: '160px',
        maxHeight: '154px',
        fontFamily: FONT_FAMILY,
      },
      '.cm-tooltip.cm-tooltip-autocomplete > ul > li': {
        padding: '0 12px',
        lineHeight: '44px',
      },
      '.cm-tooltip-autocomplete ul li[aria-selected]': {
        color: colors.text,
        backgroundColor: colors.primarySoft,
      },
      '.cm-completionMatchedText': {
        color: colors.primary,
        fontWeight: 'bold',
        textDecoration: 'none',
      },
    },
    { dark: isDark },
  );
  return [theme, syntaxHighlighting(createHighlightStyle(colors))];
}
