import {useState} from 'react';
import {View} from 'react-native';

import {DarkScreen} from '../../components/DarkScreen';
import {useFindProductDetailsQuery} from '../../features/catalog/catalogApi';
import {useIsShortLayout} from '../../hooks/useIsShortLayout';
import type {ScreenProps} from '../../navigation/types';
import {ScanReceiver} from '../scanner/ScanReceiver';
import {ImagePager} from './components/ImagePager';
import {Thumbnails} from './components/Thumbnails';

export function ProductPhotosScreen({route: {params}}: ScreenProps<'ProductPhotos'>) {
  const {data: details} = useFindProductDetailsQuery(params.productId);
  const isShort = useIsShortLayout();
  const [index, setIndex] = useState(params.imageIndex);
  const pagerProps = {imageUrls: details?.product.imageUrls ?? [], index, onIndexChange: setIndex};

  return (
    <DarkScreen title={details?.product.name ?? ''}>
      <ImagePager resizeMode="contain" {...pagerProps} />
      {!isShort && (
        <View className="p-4">
          <Thumbnails {...pagerProps} />
        </View>
      )}
      <ScanReceiver />
    </DarkScreen>
  );
}
