import type { ReactNode } from 'react';
import {
  FlatList,
  Pressable,
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { sizes } from '../../theme/Theme';
import {
  DataTableHeader,
  getCellStyle,
  type DataTableColumn,
} from './DataTableHeader';

interface DataTableProps<Row> {
  columns: DataTableColumn[];
  rows: readonly Row[];
  renderCell: (row: Row, columnIndex: number) => ReactNode;
  /** Defaults to the row's index. */
  getRowKey?: (row: Row, rowIndex: number) => string;
  onRowPress?: (row: Row) => void;
  onHeaderPress?: (columnIndex: number) => void;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  bottomPadding?: number;
  /** When this changes the rows scroll back to the top; the horizontal position is kept. */
  scrollResetKey?: string;
}

/** A virtualized table with a fixed header and horizontal scrolling. It fills its parent's height. */
export function DataTable<Row>({
  columns,
  rows,
  renderCell,
  getRowKey = (_, rowIndex) => String(rowIndex),
  onRowPress,
  onHeaderPress,
  onRefresh,
  isRefreshing = false,
  bottomPadding,
  scrollResetKey,
}: DataTableProps<Row>) {
  const { colors } = useTheme();
  const fontScale = Math.max(useWindowDimensions().fontScale, 1);
  const rowHeight = Math.round(sizes.touchTarget * fontScale);
  const cellStyles = columns.map(column => getCellStyle(column, fontScale));

  return (
    <ScrollView
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.fill, { backgroundColor: colors.surface }]}
      contentContainerStyle={styles.grow}
    >
      <View role="table" style={styles.grow}>
        <DataTableHeader
          columns={columns}
          fontScale={fontScale}
          onPress={onHeaderPress}
        />
        <FlatList
          key={scrollResetKey}
          data={rows}
          keyExtractor={getRowKey}
          getItemLayout={(_, index) => ({
            index,
            length: rowHeight,
            offset: rowHeight * index,
          })}
          initialNumToRender={16}
          windowSize={5}
          nestedScrollEnabled
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={{ paddingBottom: bottomPadding }}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.textMuted}
              />
            )
          }
          renderItem={({ item: row }) => (
            <Pressable
              role="row"
              onPress={onRowPress && (() => onRowPress(row))}
              style={({ pressed }) => [
                styles.row,
                { height: rowHeight, borderColor: colors.border },
                pressed &&
                  onRowPress && { backgroundColor: colors.surfaceMuted },
              ]}
            >
              {columns.map((column, columnIndex) => (
                <View
                  key={column.key}
                  role="cell"
                  style={cellStyles[columnIndex]}
                >
                  {renderCell(row, columnIndex)}
                </View>
              ))}
            </Pressable>
          )}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1 },
});
