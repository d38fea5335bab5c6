import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DarkScreen} from '../../components/DarkScreen';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {IconButton} from '../../components/IconButton';
import {createCameraScanFilter} from '../../domain/cameraScanFilter';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/ServicesContext';
import {Viewfinder} from './components/Viewfinder';
import {ScanReceiver, type ScanReceiverHandle} from './ScanReceiver';
import {useCameraPermission} from './useCameraPermission';

export function CameraScannerScreen({navigation}: ScreenProps<'CameraScanner'>) {
  const {t} = useTranslation();
  const {system, views} = useServices();
  const permissionStatus = useCameraPermission();
  const receiverRef = useRef<ScanReceiverHandle>(null);
  const [isNewScan] = useState(createCameraScanFilter);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isCameraRunning = permissionStatus === 'granted' && !hasFailed;

  function handleScan(code: string) {
    if (isNewScan(code, Date.now())) {
      receiverRef.current?.handleScan({code});
    }
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      color={isTorchOn ? 'star' : 'text'}
      label={t(isTorchOn ? 'catalog.camera.torchOff' : 'catalog.camera.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <DarkScreen title={t('catalog.camera.title')} action={isCameraRunning && torchButton}>
      {permissionStatus === 'denied' && (
        <EmptyState
          icon="camera-outline"
          tone="amber"
          title={t('catalog.camera.deniedTitle')}
          message={t('catalog.camera.deniedMessage')}
          action={{
            label: t('catalog.scanner.openAppSettings'),
            onPress: () => system.openAppSettings(),
          }}
        />
      )}
      {hasFailed && (
        <ErrorState message={t('catalog.camera.failed')} onRetry={() => setHasFailed(false)} />
      )}
      {isCameraRunning && (
        <Viewfinder onDone={() => navigation.goBack()}>
          <views.CameraView
            isTorchOn={isTorchOn}
            onScan={handleScan}
            onError={() => setHasFailed(true)}
          />
        </Viewfinder>
      )}
      <ScanReceiver ref={receiverRef} />
    </DarkScreen>
  );
}
