import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../services/ServicesContext';
import {useAppSelector} from '../hooks';
import {useToast} from '../toast/useToast';
import {type ConnectionStatus, maintainConnection} from './maintainConnection';
import {selectSerialDevice} from './scannerSlice';
import {useScanRouting} from './ScanProvider';

const StatusContext = createContext<ConnectionStatus | null>(null);

/** Keeps the chosen serial scanner connected across screens. */
export function SerialScannerProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const {serialScanner} = useServices();
  const {showToast} = useToast();
  const address = useAppSelector(selectSerialDevice)?.address;
  const [status, setStatus] = useState<ConnectionStatus>('connecting');
  const {listener} = useScanRouting();

  const deliverScan = useEffectEvent((code: string) => {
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

  return (
    <StatusContext.Provider value={address === undefined ? null : status}>
      {children}
    </StatusContext.Provider>
  );
}

/** Returns null while no scanner is chosen. */
export function useSerialScannerStatus(): ConnectionStatus | null {
  return useContext(StatusContext);
}
