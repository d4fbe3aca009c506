import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the height that the keyboard or the system bar covers. Under
 * edge-to-edge, Android does not resize the window for the keyboard.
 */
export function useBottomInset(): number {
  const systemInset = useSafeAreaInsets().bottom;
  const [keyboardHeight, setKeyboardHeight] = useState(
    () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0,
  );

  useEffect(() => {
    const isIos = Platform.OS === 'ios';
    const subscriptions = [
      Keyboard.addListener(
        isIos ? 'keyboardWillShow' : 'keyboardDidShow',
        event => setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setKeyboardHeight(0),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android reports the keyboard's height without the navigation bar.
  return Platform.OS === 'android'
    ? keyboardHeight + systemInset
    : Math.max(keyboardHeight, systemInset);
}
