import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/IconBox';
import {Row} from '../../../components/Row';
import {useAppDispatch} from '../../../features/hooks';
import type {ConnectionStatus} from '../../../features/scanning/maintainConnection';
import {setSerialDevice} from '../../../features/scanning/scannerSlice';
import {useServices} from '../../../services/ServicesContext';
import type {Tone} from '../../../theme/tokens';

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  connecting: 'blue',
  connected: 'green',
  unreachable: 'amber',
  off: 'amber',
  permissionDenied: 'amber',
  unsupported: 'blue',
};

/** Explains the serial scanner's status and offers the next step. */
export function ConnectionCard({status}: {status: ConnectionStatus}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {serialScanner, system} = useServices();

  const disconnectAction = {
    label: t('catalog.scanner.disconnect'),
    onPress: () => dispatch(setSerialDevice(null)),
  };
  const actions = {
    connecting: disconnectAction,
    connected: disconnectAction,
    unreachable: disconnectAction,
    off: {
      label: t('catalog.scanner.openBluetoothSettings'),
      onPress: () => serialScanner.openBluetoothSettings(),
    },
    permissionDenied: {
      label: t('catalog.scanner.openAppSettings'),
      onPress: () => system.openAppSettings(),
    },
    unsupported: null,
  };
  const action = actions[status];

  return (
    <Card>
      <Row
        aria-live="polite"
        title={t(`catalog.scanner.status.${status}`)}
        subtitle={t(`catalog.scanner.statusHint.${status}`)}
        leading={<IconBox icon="bluetooth" tone={STATUS_TONES[status]} />}
      />
      {action && <Button variant="secondary" size="small" className="mx-3.5 mb-3.5" {...action} />}
    </Card>
  );
}
