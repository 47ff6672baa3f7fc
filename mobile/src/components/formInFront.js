import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { watched } from '../device/watched';

// Outside React, because the toast that asks lies outside the navigator.
const forms = watched(0);

export function useReportForm(isWholeScreen) {
  const isInFront = useIsFocused() && isWholeScreen;
  useEffect(() => {
    if (!isInFront) return;
    forms.set(forms.get() + 1);
    return () => forms.set(forms.get() - 1);
  }, [isInFront]);
}

export const useIsFormInFront = () => useSyncExternalStore(forms.subscribe, forms.get) > 0;
