import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme/Theme';
import { CellThumbnail } from '../../files/CellThumbnail';
import { FilePickerSheet } from '../../files/FilePickerSheet';
import { Button, Input, PickerButton } from '../../ui';
import type { CellControlProps } from './CellControlProps';

const INLINE_THUMBNAIL_SIZE = 32;

/** For `fsimage` and `file`, whose value is the path of an uploaded file. */
export function FileControl({
  databaseId,
  column,
  label,
  value,
  onChange,
  isInvalid,
  disabled,
}: CellControlProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const path = typeof value === 'string' ? value : undefined;
  const isImage = column.type === 'fsimage';

  return (
    <>
      <PickerButton
        label={label}
        valueText={path}
        placeholder={
          disabled
            ? ''
            : t(isImage ? 'rows.input.chooseImage' : 'rows.input.chooseFile')
        }
        leading={
          path !== undefined && (
            <CellThumbnail
              databaseId={databaseId}
              value={path}
              size={INLINE_THUMBNAIL_SIZE}
            />
          )
        }
        icon={isImage ? 'image-outline' : 'paperclip'}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange(null)}
        isMonospace
        isInvalid={isInvalid}
        disabled={disabled}
      />
      <FilePickerSheet
        databaseId={databaseId}
        isVisible={isPickerOpen}
        imagesOnly={isImage}
        onSelect={file => {
          setIsPickerOpen(false);
          onChange(file.path);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

/** For `image`, whose value is a typed URL or the path of an uploaded image. */
export function ImageControl({
  databaseId,
  label,
  value,
  onChange,
  isInvalid,
  disabled,
}: CellControlProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const text = String(value ?? '');

  return (
    <View style={styles.row}>
      {text !== '' && !isTyping && (
        <CellThumbnail
          databaseId={databaseId}
          value={text}
          size={sizes.control}
        />
      )}
      <Input
        aria-label={label}
        value={text}
        onChangeText={nextText => onChange(nextText === '' ? null : nextText)}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        placeholder={t('rows.input.imageUrl')}
        inputMode="url"
        isMonospace
        isInvalid={isInvalid}
        disabled={disabled}
        style={styles.input}
      />
      {!disabled && (
        <Button
          label={t('common.choose')}
          accessibilityLabel={t('rows.input.chooseFor', { name: label })}
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <FilePickerSheet
        databaseId={databaseId}
        isVisible={isPickerOpen}
        imagesOnly
        onSelect={file => {
          setIsPickerOpen(false);
          onChange(file.path);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1, minWidth: 0 },
});
