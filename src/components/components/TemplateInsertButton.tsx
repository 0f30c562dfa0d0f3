import { useTranslation } from 'react-i18next';
import type { ResultColumn } from '../../../engine/protocol/statements';
import type { Component } from '../../api/componentsApi';
import { InsertButton, type InsertAction } from './InsertButton';
import { createTableSnippet } from './snippets';
import { useComponentSnippets } from './useComponentSnippets';
import type { ComponentEditorTabs } from './useComponentEditor';

interface TemplateInsertButtonProps {
  component: Component;
  /** The result columns of the bound query. */
  columns: ResultColumn[];
  editor: ComponentEditorTabs;
  onOpenForm: () => void;
}

/** The Insert menu of a component's HTML. */
export function TemplateInsertButton({
  component,
  columns,
  editor,
  onOpenForm,
}: TemplateInsertButtonProps) {
  const { t } = useTranslation();
  const componentSnippets = useComponentSnippets(
    component.databaseId,
    component.id,
  );
  const columnSnippets = {
    title: t('components.insert.columns'),
    emptyHint: t('components.insert.noColumns'),
    snippets: columns.map(({ name }) => ({ label: name, text: `{{${name}}}` })),
  };
  const rowActions: InsertAction[] = [
    {
      title: t('components.insert.table'),
      subtitle: t('components.insert.tableHint'),
      icon: 'table',
      onSelect: () => editor.insertText(createTableSnippet(columns)),
    },
    {
      title: t('components.insert.loop'),
      subtitle: t('components.insert.loopHint'),
      icon: 'repeat',
      onSelect: () => editor.insertText('{{#rows}}\n', '\n{{/rows}}'),
    },
  ];
  const formAction: InsertAction = {
    title: t('components.form.title'),
    subtitle: t('components.form.hint'),
    icon: 'form-select',
    onSelect: onOpenForm,
  };

  return (
    <InsertButton
      databaseId={component.databaseId}
      language="html"
      editor={editor}
      groups={[columnSnippets, componentSnippets]}
      actions={columns.length > 0 ? [...rowActions, formAction] : [formAction]}
    />
  );
}
