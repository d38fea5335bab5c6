import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {useToast} from './useToast';

/** Keeps toasts above the lowest `height` points of the window while the screen is focused. */
export function useToastOffset(height: number): void {
  const {setBottomBarHeight} = useToast();

  useFocusEffect(
    useCallback(() => {
      setBottomBarHeight(height);
      return () => setBottomBarHeight(0);
    }, [height, setBottomBarHeight]),
  );
}
