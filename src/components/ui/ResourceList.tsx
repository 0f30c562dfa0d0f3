import type { ReactElement, ReactNode } from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { ResourceState } from '../../hooks/useResource';
import { radius, spacing } from '../../theme/Theme';
import {
  ADD_BUTTON_CLEARANCE,
  AddButton,
  type AddButtonProps,
} from './AddButton';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ResourceView } from './ResourceView';

/** In a shorter window, a full empty state pushes the footer under the "+" button. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 730;

interface ResourceListProps<Item> {
  resource: ResourceState<Item[]>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: EmptyStateProps;
  /** The "+" button. Omit it for a role that cannot add. */
  addButton?: AddButtonProps;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A screen body that lists a resource in one card, with pull to refresh and loading, error and empty states. */
export function ResourceList<Item>({
  resource,
  getKey,
  renderItem,
  emptyState,
  addButton,
  header,
  footer,
}: ResourceListProps<Item>) {
  const { colors } = useTheme();
  const isWindowShort =
    useWindowDimensions().height < MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const paddingBottom =
    useBottomInset() + (addButton ? ADD_BUTTON_CLEARANCE : spacing.lg);

  return (
    <View style={styles.container}>
      <ResourceView resource={resource}>
        {items => (
          <FlatList
            data={items}
            keyExtractor={getKey}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
            refreshControl={
              <RefreshControl
                refreshing={resource.isRefreshing}
                onRefresh={resource.refresh}
                tintColor={colors.textMuted}
              />
            }
            ListHeaderComponent={
              header ? <View style={styles.header}>{header}</View> : null
            }
            ListFooterComponent={
              footer ? <View style={styles.footer}>{footer}</View> : null
            }
            ListEmptyComponent={
              <EmptyState
                isCompact={isWindowShort && Boolean(footer)}
                {...emptyState}
              />
            }
            renderItem={({ item, index }) => (
              <View
                style={[
                  styles.item,
                  {
                    backgroundColor: colors.surface,
                    borderColor: colors.border,
                  },
                  index === 0 && styles.firstItem,
                  index === items.length - 1 && styles.lastItem,
                ]}
              >
                {renderItem(item)}
              </View>
            )}
          />
        )}
      </ResourceView>
      {addButton && <AddButton {...addButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.lg, marginBottom: spacing.lg },
  footer: { gap: spacing.lg, marginTop: spacing.lg },
  item: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
