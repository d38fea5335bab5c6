import {useIsFocused} from '@react-navigation/native';
import {type Ref, useImperativeHandle} from 'react';

import {type ScanHandler, useScanHandler} from '../../features/scanning/useScanHandler';
import {ScanListener} from './components/ScanListener';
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

  if (!isFocused) {
    return null;
  }
  return (
    <>
      <ScanListener onScan={code => handleScan({code})} />
      {ambiguousScan && <SkuChooserSheet scan={ambiguousScan} onResolve={resolveAmbiguousScan} />}
    </>
  );
}
