import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getIllustration } from '@/assets/illustrations';
import { Photo } from '../Photo';

interface TypeImageProps extends PropsWithChildren {
  typeId: string;
  size: 'thumb' | 'full';
  /** Describes the image. Omit it inside a control that has its own label. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A type's bundled illustration, sized by `style`. `children` are drawn above it. */
export function TypeImage({ typeId, size, ...photoProps }: TypeImageProps) {
  const { image, thumb } = getIllustration(typeId);
  return <Photo source={{ asset: size === 'full' ? image : thumb }} {...photoProps} />;
}
