import type { UploadSource } from '../../hooks/useFileUpload';
import type { IconName } from '../ui';

export const UPLOAD_SOURCES: { source: UploadSource; icon: IconName }[] = [
  { source: 'photos', icon: 'image-multiple-outline' },
  { source: 'camera', icon: 'camera-outline' },
  { source: 'documents', icon: 'file-upload-outline' },
];
