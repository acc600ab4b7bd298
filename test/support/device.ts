import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

export function resizeTo(size: keyof typeof SIZES) {
  const window = { ...SIZES[size], scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
}

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
