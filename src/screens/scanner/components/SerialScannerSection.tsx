import {useTranslation} from 'react-i18next';

import {Icon} from '../../../components/Icon';
import {IconBox} from '../../../components/IconBox';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {Skeleton} from '../../../components/Skeleton';
import {useAppDispatch, useAppSelector} from '../../../features/hooks';
import {selectSerialDevice, setSerialDevice} from '../../../features/scanning/scannerSlice';
import {useSerialScannerStatus} from '../../../features/scanning/SerialScannerProvider';
import type {PairedDevice} from '../../../services/SerialScannerService';
import {useServices} from '../../../services/ServicesContext';
import {useBluetoothState} from '../useBluetoothState';
import {ConnectionCard} from './ConnectionCard';

function PairedDeviceRow({device}: {device: PairedDevice}) {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(selectSerialDevice)?.address === device.address;

  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      title={device.name}
      subtitle={device.address}
      leading={<IconBox icon="barcode-outline" tone={isSelected ? 'accent' : 'gray'} />}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      }
      onPress={() => dispatch(setSerialDevice(device))}
    />
  );
}

export function SerialScannerSection() {
  const {t} = useTranslation();
  const {serialScanner} = useServices();
  const bluetooth = useBluetoothState();
  const status = useSerialScannerStatus();

  if (bluetooth === null) {
    return <Skeleton className="h-16 rounded-card" />;
  }
  if (bluetooth.status !== 'ready') {
    return <ConnectionCard status={bluetooth.status} />;
  }
  return (
    <>
      {status === null ? (
        <RowGroup>
          <Row
            title={t('catalog.scanner.noneChosen')}
            subtitle={t('catalog.scanner.noneChosenHint')}
            leading={<IconBox icon="bluetooth" tone="gray" />}
          />
        </RowGroup>
      ) : (
        <ConnectionCard status={status} />
      )}
      <SectionLabel title={t('catalog.scanner.pairedSection')} className="mt-2" />
      <RowGroup>
        {bluetooth.pairedDevices.map(device => (
          <PairedDeviceRow key={device.address} device={device} />
        ))}
        <Row
          title={t('catalog.scanner.pair')}
          subtitle={t('catalog.scanner.pairHint')}
          leading={<IconBox icon="add" />}
          onPress={() => serialScanner.openBluetoothSettings()}
        />
      </RowGroup>
    </>
  );
}
