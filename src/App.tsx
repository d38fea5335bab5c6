import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {CrashState} from './components/CrashState';
import {KeyboardCapture} from './components/KeyboardCapture';
import {ToastHost} from './components/ToastHost';
import {ScanProvider} from './features/scanning/ScanProvider';
import {SerialScannerProvider} from './features/scanning/SerialScannerProvider';
import {SettingsProvider} from './features/settings/SettingsProvider';
import {ToastProvider} from './features/toast/ToastProvider';
import {i18n} from './i18n/i18n';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './services/Services';
import {ServicesProvider} from './services/ServicesContext';
import {getAppStore} from './store';
import {reportFailure} from './sync/failures';

export function App({services}: {services: Services}) {
  return (
    <ServicesProvider services={services}>
      <StoreProvider store={getAppStore(services)}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <SettingsProvider>
                  <ErrorBoundary
                    FallbackComponent={CrashState}
                    onError={error => reportFailure(services.crashReporter, 'render', error)}>
                    <ToastProvider>
                      <ScanProvider>
                        <SerialScannerProvider>
                          <RootNavigator />
                        </SerialScannerProvider>
                        <KeyboardCapture isWindowShown />
                      </ScanProvider>
                      <ToastHost position="bottom" />
                    </ToastProvider>
                  </ErrorBoundary>
                </SettingsProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesProvider>
  );
}
