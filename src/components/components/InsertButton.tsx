import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilePickerSheet } from '../files/FilePickerSheet';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  Field,
  ListRow,
  Sheet,
  type IconName,
} from '../ui';
import { createCssFileSnippet, createHtmlFileSnippet } from './snippets';

export interface SnippetGroup {
  title: string;
  /** Replaces the snippets when there are none. Without it, an empty group is omitted. */
  emptyHint?: string;
  snippets: { label: string; text: string }[];
}

export interface InsertAction {
  title: string;
  subtitle: string;
  icon: IconName;
  onSelect: () => void;
}

interface InsertButtonProps {
  databaseId: string;
  language: 'html' | 'css';
  editor: { insertText: (text: string) => void; hideKeyboard: () => void };
  groups?: SnippetGroup[];
  actions?: InsertAction[];
}

/** Offers `groups`, `actions` and the database's files for insertion at the cursor. */
export function InsertButton({
  databaseId,
  language,
  editor,
  groups = [],
  actions = [],
}: InsertButtonProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'files' | null>(null);
  const pendingSelection = useRef<() => void>(undefined);

  const visibleGroups = groups.filter(
    group => group.snippets.length > 0 || group.emptyHint,
  );
  const hasOnlyFiles = visibleGroups.length === 0 && actions.length === 0;
  const createFileSnippet =
    language === 'css' ? createCssFileSnippet : createHtmlFileSnippet;
  const fileAction: InsertAction = {
    title: t('components.insert.file'),
    subtitle: t('components.insert.fileHint'),
    icon: 'file-image-outline',
    onSelect: () => setOpenSheet('files'),
  };

  // The editor can take the focus back only after the sheet has closed.
  function closeWithSelection(onSelect?: () => void) {
    pendingSelection.current = onSelect;
    setOpenSheet(null);
  }

  return (
    <>
      <Button
        label={t('components.insert.title')}
        variant="plain"
        isCompact
        onPress={() => {
          editor.hideKeyboard();
          setOpenSheet(hasOnlyFiles ? 'files' : 'menu');
        }}
      />
      <Sheet
        visible={openSheet === 'menu'}
        title={t('components.insert.title')}
        onClose={() => closeWithSelection()}
        onClosed={() => pendingSelection.current?.()}
      >
        {visibleGroups.map(({ title, emptyHint, snippets }) => (
          <Field
            key={title}
            label={title}
            hint={snippets.length === 0 ? emptyHint : undefined}
          >
            <ChipGroup>
              {snippets.map(({ label, text }, index) => (
                <Chip
                  key={index}
                  label={label}
                  isMonospace
                  onPress={() =>
                    closeWithSelection(() => editor.insertText(text))
                  }
                />
              ))}
            </ChipGroup>
          </Field>
        ))}
        <Card>
          {[...actions, fileAction].map(({ onSelect, ...rowProps }) => (
            <ListRow
              key={rowProps.title}
              {...rowProps}
              hasChevron={false}
              onPress={() => closeWithSelection(onSelect)}
            />
          ))}
        </Card>
      </Sheet>
      <FilePickerSheet
        databaseId={databaseId}
        isVisible={openSheet === 'files'}
        onClose={() => setOpenSheet(null)}
        onSelect={file => {
          setOpenSheet(null);
          editor.insertText(createFileSnippet(file));
        }}
      />
    </>
  );
}
