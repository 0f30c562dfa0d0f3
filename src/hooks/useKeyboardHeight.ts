import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';

function getCurrentHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Returns the height of the software keyboard, or 0 while it is hidden. On Android it excludes the navigation bar. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(getCurrentHeight);

  useEffect(() => {
    const handleShow = (event: KeyboardEvent) =>
      setHeight(event.endCoordinates.height);
    const handleHide = () => setHeight(0);
    // Only iOS emits the `Will` events, and a component that mounts during the animation misses them.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}
