import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RowFields } from '../../../hooks/rows/useRowFields';
import { useKeyboardVisibility } from '../../../hooks/useKeyboardVisibility';
import { spacing } from '../../../theme/Theme';
import { Notice, type ButtonProps } from '../../ui';

/** A longer list is replaced by its count, so that the notice cannot push the fields off the screen. */
const MAX_COLUMN_LIST_LENGTH = 64;

interface RowFormNoticeProps {
  form: RowFields;
  isRowDeleted: boolean;
  canEdit: boolean;
}

/** Stays above the scrolling fields. While the keyboard is open a warning shrinks to its title. */
export function RowFormNotice({
  form,
  isRowDeleted,
  canEdit,
}: RowFormNoticeProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisibility();
  const reloadAction = {
    label: t('rows.form.reload'),
    onPress: form.reloadFields,
  };

  function renderWarning(
    title: string,
    message: string,
    action?: ButtonProps,
  ): ReactElement {
    return (
      <View style={styles.container}>
        <Notice
          tone="warning"
          title={title}
          {...(!isKeyboardVisible && { message, action })}
        />
      </View>
    );
  }

  if (form.hasDesignChanged) {
    return renderWarning(
      t('rows.form.redesignedTitle'),
      t('rows.form.redesignedMessage'),
      reloadAction,
    );
  }
  if (isRowDeleted) {
    return renderWarning(
      t('rows.form.removedTitle'),
      t('rows.form.removedMessage'),
    );
  }
  if (form.changedColumns.length > 0) {
    const columnList = form.changedColumns.map(({ name }) => name).join(', ');
    const columns =
      columnList.length > MAX_COLUMN_LIST_LENGTH
        ? t('common.columnCount', { count: form.changedColumns.length })
        : columnList;
    const messageKey = form.hasEdits
      ? 'rows.form.changedWithEditsMessage'
      : 'rows.form.changedMessage';
    return renderWarning(
      t('rows.form.changedTitle'),
      t(messageKey, { columns }),
      reloadAction,
    );
  }
  return canEdit ? null : (
    <View style={styles.container}>
      <Notice icon="eye-outline" title={t('common.readOnly')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
