import { StyleSheet, View } from 'react-native';
import type {
  CellValue,
  ColumnSchema,
  ColumnType,
} from '../../../../engine/protocol/schema';
import { spacing } from '../../../theme/Theme';
import { CellThumbnail } from '../../files/CellThumbnail';
import { Badge, CellText, Icon } from '../../ui';

export const THUMBNAIL_SIZE = 32;

export const FILE_TYPES: ColumnType[] = ['image', 'fsimage', 'file'];
const LINK_TYPES: ColumnType[] = ['url', 'email', 'tel'];

export interface GridCellContent {
  value: CellValue;
  text: string | null;
  thumbnailUrl: string | null;
}

interface GridCellProps extends GridCellContent {
  databaseId: string;
  column: ColumnSchema;
}

export function GridCell({
  databaseId,
  column,
  value,
  text,
  thumbnailUrl,
}: GridCellProps) {
  if (text === null || text === '') {
    return <CellText text={text} />;
  }
  if (column.reference) {
    return <BadgeList labels={[text]} isReference />;
  }
  if (column.type === 'enum') {
    return <BadgeList labels={[text]} />;
  }
  if (Array.isArray(value)) {
    return <BadgeList labels={value} />;
  }
  if (typeof value === 'boolean') {
    return (
      <>
        <Icon
          name={value ? 'check-circle' : 'circle-outline'}
          color={value ? 'success' : 'borderStrong'}
          size={18}
        />
        <CellText text={text} color={value ? 'text' : 'textMuted'} />
      </>
    );
  }
  if (FILE_TYPES.includes(column.type)) {
    return (
      <View style={styles.file}>
        <CellThumbnail
          databaseId={databaseId}
          value={String(value)}
          thumbnailUrl={thumbnailUrl}
          size={THUMBNAIL_SIZE}
        />
        <CellText text={text} isMonospace />
      </View>
    );
  }
  return (
    <CellText
      text={text}
      color={LINK_TYPES.includes(column.type) ? 'primary' : 'text'}
    />
  );
}

function BadgeList({
  labels,
  isReference,
}: {
  labels: string[];
  isReference?: boolean;
}) {
  return (
    <View style={styles.badges}>
      {labels.map(label => (
        <Badge
          key={label}
          label={label}
          tone={isReference ? 'primary' : 'neutral'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  badges: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    overflow: 'hidden',
  },
});
