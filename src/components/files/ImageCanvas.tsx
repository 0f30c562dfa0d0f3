import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { FileEntry } from '../../api/filesApi';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/Theme';
import { getBaseName } from '../../utils/filePaths';
import { EmptyState } from '../ui';
import { isSvgImage } from './fileTypes';
import { SvgFrame } from './SvgFrame';
import { ZoomableView } from './ZoomableView';

/** Android decodes a larger image at the size of the screen, which saves memory but blurs a zoom. */
const MAX_DECODED_PIXEL_COUNT = 13_000_000;

/** Fits an image to the available space. Its thumbnail stands in while it loads. */
export function ImageCanvas({ file }: { file: FileEntry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const pixelCount = (file.width ?? 0) * (file.height ?? 0);
  const handleLoad = () => setStatus('loaded');
  const handleError = () => setStatus('failed');

  if (status === 'failed') {
    return (
      <EmptyState
        icon="image-off-outline"
        tone="warning"
        title={t('files.imageFailed')}
        action={{
          label: t('common.retry'),
          variant: 'secondary',
          onPress: () => setStatus('loading'),
        }}
      />
    );
  }

  return (
    <ZoomableView>
      <View
        accessible
        role="img"
        aria-label={getBaseName(file.path)}
        style={styles.canvas}
      >
        {status === 'loading' && file.thumbnailUrl !== null && (
          <Image
            source={{ uri: file.thumbnailUrl }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        {isSvgImage(file) ? (
          <SvgFrame file={file} onLoad={handleLoad} onError={handleError} />
        ) : (
          <Image
            source={{ uri: file.url }}
            resizeMode="contain"
            resizeMethod={
              pixelCount > MAX_DECODED_PIXEL_COUNT ? 'resize' : 'scale'
            }
            accessibilityIgnoresInvertColors
            onLoad={handleLoad}
            onError={handleError}
            style={styles.fill}
          />
        )}
        {status === 'loading' && (
          <ActivityIndicator
            size="large"
            color={colors.primary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { flex: 1, margin: spacing.lg },
});
