import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../services/ServicesContext';
import type {Unsubscribe} from '../../services/Unsubscribe';
import {useAppSelector} from '../hooks';
import {useToast} from '../toast/useToast';
import {type ConnectionStatus, maintainConnection} from './maintainConnection';
import {selectSerialDevice} from './scannerSlice';

type ScanListener = (code: string) => void;

type SerialScanner = {
  /** Null while no scanner is chosen. */
  status: ConnectionStatus | null;
  /** Only the most recently added listener receives a scan. */
  addScanListener: (listener: ScanListener) => Unsubscribe;
};

const SerialScannerContext = createContext<SerialScanner | null>(null);

/** Keeps the chosen serial scanner connected across screens. */
export function SerialScannerProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const {serialScanner} = useServices();
  const {showToast} = useToast();
  const address = useAppSelector(selectSerialDevice)?.address;
  const [status, setStatus] = useState<ConnectionStatus>('connecting');
  const listenersRef = useRef<ScanListener[]>([]);

  const deliverScan = useEffectEvent((code: string) => {
    const listener = listenersRef.current.at(-1);
    if (listener === undefined) {
      showToast({type: 'info', title: t('catalog.scanner.notAccepted')});
    } else {
      listener(code);
    }
  });

  useEffect(() => {
    if (address !== undefined) {
      return maintainConnection(serialScanner, address, {
        onScan: code => deliverScan(code),
        onStatusChange: setStatus,
      });
    }
  }, [serialScanner, address]);

  const addScanListener = useCallback((listener: ScanListener) => {
    listenersRef.current.push(listener);
    return () => {
      listenersRef.current = listenersRef.current.filter(other => other !== listener);
    };
  }, []);

  const value = useMemo(
    () => ({status: address === undefined ? null : status, addScanListener}),
    [address, status, addScanListener],
  );

  return <SerialScannerContext.Provider value={value}>{children}</SerialScannerContext.Provider>;
}

export function useSerialScanner(): SerialScanner {
  const serialScanner = useContext(SerialScannerContext);
  if (serialScanner === null) {
    throw new Error('useSerialScanner must be called inside SerialScannerProvider');
  }
  return serialScanner;
}
