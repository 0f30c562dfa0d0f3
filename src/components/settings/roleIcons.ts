export const ROLE_ICONS = {
  editor: 'pencil-outline',
  viewer: 'eye-outline',
} as const;
