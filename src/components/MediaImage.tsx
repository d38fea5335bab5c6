import {clsx} from 'clsx';
import {useState} from 'react';
import {Image, StyleSheet, View, type ImageProps} from 'react-native';

import {useMediaUri} from '../features/media/useMediaUri';
import {Icon} from './Icon';

type Props = Pick<ImageProps, 'resizeMode' | 'resizeMethod'> & {
  url: string | null | undefined;
  size: Parameters<typeof useMediaUri>[1];
  /** The accessibility label. Without it, the image is decorative. */
  label?: string;
  /** Gives the frame its size and radius. */
  className?: string;
};

/** Shows a cached image, or a placeholder when its file is missing or unreadable. */
export function MediaImage({url, size, label, className, ...imageProps}: Props) {
  const uri = useMediaUri(url, size);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View
      className={clsx('items-center justify-center overflow-hidden bg-surface-raised', className)}>
      {uri === null || uri === failedUri ? (
        <Icon name="image-outline" size={24} color="textMuted" />
      ) : (
        <Image
          source={{uri}}
          accessible={label !== undefined}
          accessibilityLabel={label}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
          {...imageProps}
        />
      )}
    </View>
  );
}
