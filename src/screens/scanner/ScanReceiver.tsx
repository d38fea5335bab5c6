import {useIsFocused} from '@react-navigation/native';
import {type Ref, useImperativeHandle} from 'react';

import {useScanListener} from '../../features/scanning/ScanProvider';
import {type ScanHandler, useScanHandler} from '../../features/scanning/useScanHandler';
import {SkuChooserSheet} from './components/SkuChooserSheet';

export type ScanReceiverHandle = Pick<ScanHandler, 'handleScan'>;

/**
 * Adds scanned products to the cart while its screen is focused.
 * A screen with an input of its own, such as the camera, passes those codes through `ref`.
 */
export function ScanReceiver({ref}: {ref?: Ref<ScanReceiverHandle>}) {
  const isFocused = useIsFocused();
  const {handleScan, ambiguousScan, resolveAmbiguousScan} = useScanHandler();
  useImperativeHandle(ref, () => ({handleScan}));
  useScanListener(code => handleScan({code}), isFocused);

  return isFocused && ambiguousScan ? (
    <SkuChooserSheet scan={ambiguousScan} onResolve={resolveAmbiguousScan} />
  ) : null;
}
