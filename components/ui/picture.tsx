import { useQuery } from '@tanstack/react-query';
import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { codeOf } from '@/src/api/code';

const imageCode = codeOf({ name: 'expo-image', load: () => import('expo-image') });

/** A photo or an attached image. No screen waits for its code. */
export function Picture(props: ImageProps): ReactNode {
  const Image = useQuery(imageCode).data?.Image;
  return Image && <Image {...props} />;
}
