import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { CellValue } from '../../../../engine/protocol/schema';
import {
  getReferenceChoicesResource,
  type ReferenceChoice,
  type TableScope,
} from '../../../api/rowsApi';
import { ROWS_PER_PAGE } from '../../../config';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useResource } from '../../../hooks/useResource';
import { spacing } from '../../../theme/Theme';
import type { CellDraft } from '../../../utils/cells/cellDrafts';
import { OptionRow, ResourceView, SearchField, Text } from '../../ui';

interface ReferenceChoiceListProps {
  scope: TableScope;
  columnId: string;
  selectedDraft: CellDraft;
  toDraft: (value: CellValue) => CellDraft;
  onSelect: (choice: ReferenceChoice) => void;
}

/** The rows that a reference column can point to, searched on the server. */
export function ReferenceChoiceList({
  scope,
  columnId,
  selectedDraft,
  toDraft,
  onSelect,
}: ReferenceChoiceListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const resource = useResource(
    getReferenceChoicesResource(scope, columnId, search),
  );

  return (
    <>
      <SearchField
        label={t('rows.input.searchChoices')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <ResourceView resource={resource}>
        {choices => (
          <FlatList
            data={choices}
            keyExtractor={choice => String(choice.value)}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <ListNote
                text={t(
                  search ? 'rows.grid.noMatchesTitle' : 'rows.input.noChoices',
                )}
              />
            }
            ListFooterComponent={
              choices.length === ROWS_PER_PAGE ? (
                <ListNote text={t('rows.input.searchForMore')} />
              ) : null
            }
            renderItem={({ item: choice }) => {
              const draft = toDraft(choice.value);
              return (
                <OptionRow
                  label={choice.label}
                  description={
                    choice.label === draft ? undefined : String(draft)
                  }
                  isSelected={draft === selectedDraft}
                  onPress={() => onSelect(choice)}
                />
              );
            }}
          />
        )}
      </ResourceView>
    </>
  );
}

function ListNote({ text }: { text: string }) {
  return (
    <Text color="textMuted" align="center" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  note: { padding: spacing.xl },
});
