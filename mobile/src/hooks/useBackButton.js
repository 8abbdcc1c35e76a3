import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `onBack`, for a step that is no screen of its own. */
export function useBackButton(onBack, isActive = true) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);
}
