import {
  completeFromList,
  ifNotIn,
  type CompletionSource,
} from '@codemirror/autocomplete';
import { css } from '@codemirror/lang-css';
import { html } from '@codemirror/lang-html';
import { javascript } from '@codemirror/lang-javascript';
import { sql, SQLDialect } from '@codemirror/lang-sql';
import type { Extension } from '@codemirror/state';
import { Decoration, MatchDecorator } from '@codemirror/view';
import { createMatchPlugin } from './createMatchPlugin';
import type { CodeLanguage, CompletionSchema } from './messages';
import { templateComments } from './templateComments';

/** Lists only what the engine supports, so that completion offers nothing else. */
const dialect = SQLDialect.define({
  keywords: [
    'select distinct all as from where group by having order asc desc limit offset',
    'join inner left right outer cross on with union intersect except',
    'and or not in is like escape between exists case when then else end cast',
    'insert into values update set delete create alter drop table if add column rename to',
    'primary key unique references default autoincrement current_date current_timestamp',
  ].join(' '),
  builtin:
    'count sum avg min max group_concat coalesce nullif abs round length lower upper substr trim replace',
  types:
    'varchar text int integer number decimal date datetime bool boolean currency enum',
  identifierQuotes: '"`',
  caseInsensitiveIdentifiers: true,
});

const PLAIN_IDENTIFIER_PATTERN = /^[\p{L}_][\p{L}\d_]*$/u;

/** Completes unqualified column names, which the SQL package offers only after `table.`. */
function createColumnSource(schema: CompletionSchema): CompletionSource {
  const columnNames = [...new Set(Object.values(schema).flat())];
  const completeColumn = completeFromList(
    columnNames.map(name => ({
      label: name,
      type: 'property',
      apply: PLAIN_IDENTIFIER_PATTERN.test(name)
        ? name
        : `"${name.replaceAll('"', '""')}"`,
    })),
  );
  return ifNotIn(['String', 'LineComment', 'BlockComment'], context =>
    context.matchBefore(/\.\w*/) ? null : completeColumn(context),
  );
}

const templateTagHighlighting = createMatchPlugin(
  new MatchDecorator({
    regexp: /\{\{(?!!)\{?[^{}]*\}?\}\}/g,
    decoration: Decoration.mark({ class: 'cm-templateTag' }),
  }),
);

export function createLanguageSupport(
  language: CodeLanguage,
  schema: CompletionSchema,
): Extension {
  switch (language) {
    case 'sql':
      return [
        sql({ dialect, schema, upperCaseKeywords: true }),
        dialect.language.data.of({ autocomplete: createColumnSource(schema) }),
      ];
    case 'html':
      return [
        html({ autoCloseTags: false }),
        templateTagHighlighting,
        templateComments,
      ];
    case 'css':
      return css();
    case 'javascript':
      return javascript();
    case 'text':
      return [];
  }
}
