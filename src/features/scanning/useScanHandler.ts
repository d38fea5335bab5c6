import pLimit from 'p-limit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Vibration} from 'react-native';

import type {SkuDetails} from '../../domain/draftPricing';
import {useAddToCart} from '../cart/useAddToCart';
import {useAppDispatch} from '../hooks';
import {useToast} from '../toast/useToast';
import {type Scan, scanApi} from './scanApi';

export type AmbiguousScan = {code: string; matches: SkuDetails[]};

export type ScanHandler = {
  /** Adds one batch of the matching SKU. Resolves to false when the text is an ordinary search. */
  handleScan: (scan: Scan) => Promise<boolean>;
  /** The oldest scan that waits for the user to choose among its matches. */
  ambiguousScan: AmbiguousScan | undefined;
  /** Adds skuId for ambiguousScan, or discards that scan when skuId is null. */
  resolveAmbiguousScan: (skuId: string | null) => void;
};

/** The one handler behind the serial scanner, the keyboard-mode scanner and the camera. */
export function useScanHandler(): ScanHandler {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const addToCart = useAddToCart();
  const [ambiguousScans, setAmbiguousScans] = useState<AmbiguousScan[]>([]);
  // One scan at a time keeps the lines in scan order. It also lets the cart refresh during a burst,
  // because RTK Query delays invalidation while any mutation is pending.
  const [runExclusively] = useState(() => pLimit(1));

  async function processScan(scan: Scan): Promise<boolean> {
    const {code} = scan;
    const {data: lookup} = await dispatch(
      scanApi.endpoints.lookUpScan.initiate(scan, {track: false}),
    );
    if (lookup?.isSearch) {
      return false;
    }
    if (lookup?.matches.length === 1) {
      await addToCart(lookup.matches.map(({sku}) => ({skuId: sku.id})));
      return true;
    }
    // A scanner beeps for every code that it reads, and its user is looking at the samples.
    Vibration.vibrate();
    if (lookup === undefined) {
      const title = t('catalog.scanner.lookupFailed', {code});
      showToast({type: 'error', title, message: t('catalog.scanner.lookupFailedHint')});
    } else if (lookup.matches.length === 0) {
      showToast({type: 'error', title: t('catalog.scanner.unknownCode', {code})});
    } else {
      setAmbiguousScans(scans => [...scans, {code, matches: lookup.matches}]);
    }
    return true;
  }

  function resolveAmbiguousScan(skuId: string | null) {
    setAmbiguousScans(scans => scans.slice(1));
    if (skuId !== null) {
      addToCart([{skuId}]);
    }
  }

  return {
    handleScan: scan => runExclusively(processScan, scan),
    ambiguousScan: ambiguousScans[0],
    resolveAmbiguousScan,
  };
}
