import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';

import {IconBox} from '../../../components/IconBox';
import {Row} from '../../../components/Row';
import {useAppDispatch} from '../../../features/hooks';
import {enableNotifications} from '../../../features/library/notificationThunks';
import type {PermissionStatus} from '../../../services/Permission';
import {useServices} from '../../../services/ServicesContext';

export function NotificationRow() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {push, system} = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const refreshStatus = () => push.getStatus().then(setStatus);
    refreshStatus();
    // The user can change the permission in the system settings and return.
    const subscription = AppState.addEventListener('change', refreshStatus);
    return () => subscription.remove();
  }, [push]);

  async function changePermission() {
    if (status === 'undetermined') {
      setStatus(await dispatch(enableNotifications()));
    } else {
      await system.openAppSettings();
    }
  }

  return (
    <Row
      title={t('settings.notifications.title')}
      subtitle={
        status === 'denied'
          ? t('settings.notifications.deniedHint')
          : t('settings.notifications.hint')
      }
      value={status && t(`settings.notifications.${status}`)}
      leading={<IconBox icon="notifications-outline" tone="amber" />}
      onPress={changePermission}
    />
  );
}
