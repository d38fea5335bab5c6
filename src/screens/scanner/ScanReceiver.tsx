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
  // On Android, an open sheet is a separate window that gets the keys, so the listener moves into it.
  const listener = <ScanListener onScan={code => handleScan({code})} />;
  return ambiguousScan ? (
    <SkuChooserSheet scan={ambiguousScan} footer={listener} onResolve={resolveAmbiguousScan} />
  ) : (
    listener
  );
}
