import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {IconBox} from '../../components/IconBox';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionLabel} from '../../components/SectionLabel';
import {SessionExpiredBanner} from '../../components/SessionExpiredBanner';
import {Text} from '../../components/Text';
import {joinDetails} from '../../domain/joinDetails';
import {useCompany} from '../../features/company/useCompany';
import {useAppSelector} from '../../features/hooks';
import {selectSerialDevice} from '../../features/scanning/scannerSlice';
import {useCurrentUser} from '../../features/session/useCurrentUser';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/ServicesContext';
import {NotificationRow} from './components/NotificationRow';
import {PreferenceSection} from './components/PreferenceSection';
import {SignOutButton} from './components/SignOutButton';
import {StorageSection} from './components/StorageSection';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const {config} = useServices();
  const user = useCurrentUser();
  const company = useCompany();
  const isLargeText = useIsLargeText();
  const scanner = useAppSelector(selectSerialDevice);

  return (
    <Screen maxColumnCount={2} header={<Header title={t('settings.title')} />}>
      <SessionExpiredBanner />
      <ScrollContent
        secondColumn={
          <>
            <StorageSection />
            <SignOutButton />
            <Text variant="small" color="textMuted" className="text-center">
              {t('settings.version', {version: config.appVersion})}
            </Text>
          </>
        }>
        <Card className="flex-row items-center gap-3.5 p-4">
          {!isLargeText && <Avatar name={user.name} size="large" />}
          <View className="flex-1">
            <Text variant="heading">{user.name}</Text>
            <Text variant="caption" color="textMuted">
              {user.email}
            </Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(t(`settings.roles.${user.role}`), company.name)}
            </Text>
          </View>
        </Card>
        <PreferenceSection />
        <SectionLabel title={t('settings.device')} />
        <RowGroup>
          <Row
            title={t('catalog.scanner.title')}
            value={scanner?.name}
            leading={<IconBox icon="barcode-outline" tone="green" />}
            onPress={() => navigation.navigate('ScannerSettings')}
          />
          <NotificationRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
