import { CommonActions } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { chooseLocation } from '@/src/store/location';
import { useNavigation, useParams } from './use-navigation';

/** A mailed link names its record's location as `?at=`. This switches to it, once. */
export function useLinkedLocation(): void {
  const navigation = useNavigation();
  const { at } = useParams() as { at?: string };
  useLayoutEffect(() => {
    if (!at) return;
    chooseLocation(at);
    // The navigator takes no action until it has mounted.
    const timer = setTimeout(() => navigation.dispatch(CommonActions.setParams({ at: undefined })));
    return () => clearTimeout(timer);
  }, [at, navigation]);
}
