import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SvgAst } from 'react-native-svg';
import type { FileEntry } from '../../api/filesApi';
import { useTheme } from '../../context/ThemeContext';
import { radius, sizes } from '../../theme/Theme';
import { Icon } from '../ui';
import { getFileIcon } from './fileTypes';
import { useSvgThumbnail } from './useSvgThumbnail';

/** The size of an `IconTile`. */
const DEFAULT_SIZE = 36;
const ICON_SIZE_RATIO = 0.56;

interface ThumbnailProps {
  /** Its extension selects the icon that replaces a missing image. */
  path: string;
  file?: FileEntry;
  /** Defaults to the thumbnail of `file`. */
  imageUrl?: string | null;
  size?: number;
}

export function Thumbnail({
  path,
  file,
  imageUrl = file?.thumbnailUrl,
  size = DEFAULT_SIZE,
}: ThumbnailProps) {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string>();
  const svg = useSvgThumbnail(file);
  const dimensions = { width: size, height: size };

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        dimensions,
        { backgroundColor: colors.surfaceMuted },
      ]}
    >
      {svg ? (
        <SvgAst ast={svg} override={dimensions} />
      ) : imageUrl && imageUrl !== failedUrl ? (
        <Image
          testID="thumbnail"
          source={{ uri: imageUrl }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedUrl(imageUrl)}
          style={dimensions}
        />
      ) : (
        <Icon
          name={getFileIcon(path)}
          size={Math.min(sizes.icon, size * ICON_SIZE_RATIO)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
