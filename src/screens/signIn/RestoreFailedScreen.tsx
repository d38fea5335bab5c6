import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {useAppDispatch} from '../../features/hooks';
import {restoreSession, signOut} from '../../features/session/sessionThunks';

/** Replaces the navigator while the signed-in user's database does not open. */
export function RestoreFailedScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <ErrorState message={t('account.restoreFailed')} onRetry={() => dispatch(restoreSession())} />
      <View className="p-4" style={{marginBottom: insets.bottom}}>
        <Button label={t('account.signOut')} variant="text" onPress={() => dispatch(signOut())} />
      </View>
    </Screen>
  );
}
