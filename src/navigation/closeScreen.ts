import type { RootNavigation } from './types';

/** Goes back after a request, unless the user left the screen while it was pending. */
export function closeScreen(
  navigation: Pick<RootNavigation, 'isFocused' | 'goBack'>,
): void {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
