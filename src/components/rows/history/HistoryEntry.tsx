import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LoggedChange } from '../../../api/historyApi';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { useUndo } from '../../../hooks/useUndo';
import { spacing } from '../../../theme/Theme';
import { Badge, Button, IconTile, Text } from '../../ui';

const OPERATION_TILES = {
  insert: { icon: 'plus', tone: 'success' },
  update: { icon: 'pencil-outline', tone: 'primary' },
  delete: { icon: 'trash-can-outline', tone: 'danger' },
} as const;

interface HistoryEntryProps {
  databaseId: string;
  /** With `rowId`, Undo reverts that row only. */
  entry: Pick<
    LoggedChange,
    'operationId' | 'authorName' | 'source' | 'createdAt'
  > & { rowId?: string };
  operation: LoggedChange['operation'];
  summary: string;
  isUndoable: boolean;
  isRestored?: boolean;
  onUndone?: () => void;
  children: ReactNode;
}

/** Who changed what and when, with the button that undoes it. */
export function HistoryEntry({
  databaseId,
  entry,
  operation,
  summary,
  isUndoable,
  isRestored,
  onUndone,
  children,
}: HistoryEntryProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { canEdit, isOffline } = usePermissions(databaseId);
  const { undo, isUndoing } = useUndo(databaseId);
  const { operationId, rowId, authorName, source } = entry;
  const action = t(
    operation === 'delete' ? 'rows.history.restore' : 'common.undo',
  );
  const byline = [
    authorName,
    source !== 'app' && t(`rows.history.sources.${source}`),
    formatDateTime(entry.createdAt),
  ];

  async function undoEntry(): Promise<void> {
    if (await undo({ operationId, rowId })) {
      onUndone?.();
    }
  }

  return (
    <View style={styles.entry}>
      <IconTile {...OPERATION_TILES[operation]} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.summary}>
            {summary}
          </Text>
          {isRestored && (
            <View>
              <Badge label={t('rows.history.restored')} tone="success" />
            </View>
          )}
          {canEdit && isUndoable && (
            <Button
              label={action}
              accessibilityLabel={t('rows.history.actionLabel', {
                action,
                summary,
              })}
              variant="plain"
              isCompact
              disabled={isOffline}
              isLoading={isUndoing}
              onPress={undoEntry}
              style={styles.action}
            />
          )}
        </View>
        {children}
        <Text variant="caption" color="textMuted" style={styles.byline}>
          {byline.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
  heading: { minHeight: 36, flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  action: { marginVertical: -spacing.xs, marginRight: -spacing.md },
  byline: { marginTop: spacing.xs },
});
