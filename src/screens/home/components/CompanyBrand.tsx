import {clsx} from 'clsx';
import {useState} from 'react';
import {Image, View} from 'react-native';
import {clamp} from 'react-native-reanimated';

import {Avatar} from '../../../components/Avatar';
import {Text} from '../../../components/Text';
import {useCompany} from '../../../features/company/useCompany';
import {useMediaUri} from '../../../features/media/useMediaUri';

const LOGO_HEIGHT = 32;
const MAX_LOGO_WIDTH = 144;
const MIN_WORDMARK_ASPECT_RATIO = 2;

/** The company's logo and name. A wide logo is a wordmark, so it takes the name's place. */
export function CompanyBrand({className}: {className: string}) {
  const {name, logoUrl} = useCompany();
  const uri = useMediaUri(logoUrl, 'large');
  const [aspectRatio, setAspectRatio] = useState(1);
  const logoWidth = clamp(LOGO_HEIGHT * aspectRatio, LOGO_HEIGHT, MAX_LOGO_WIDTH);
  const isWordmark = uri !== null && aspectRatio >= MIN_WORDMARK_ASPECT_RATIO;

  return (
    <View className={clsx('flex-row items-center gap-3', className)}>
      {uri === null ? (
        <Avatar name={name} />
      ) : (
        <View className="rounded-input bg-white p-1">
          <Image
            alt={isWordmark ? name : undefined}
            source={{uri}}
            resizeMode="contain"
            style={{width: logoWidth, height: LOGO_HEIGHT}}
            onLoad={() => Image.getSize(uri, (width, height) => setAspectRatio(width / height))}
          />
        </View>
      )}
      {!isWordmark && (
        <Text variant="heading" color="onBrand" numberOfLines={2} className="flex-1">
          {name}
        </Text>
      )}
    </View>
  );
}
