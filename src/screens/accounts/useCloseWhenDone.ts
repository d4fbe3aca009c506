import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the current screen once `isDone` is true and no other screen is above it. */
export function useCloseWhenDone(isDone: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDone && isFocused) {
      navigation.goBack();
    }
  }, [isDone, isFocused, navigation]);
}
