import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo, type ComponentType} from 'react';

import {Screen} from '../components/Screen';
import {useAppSelector} from '../features/hooks';
import {usePushConnection} from '../features/library/usePushConnection';
import {selectIsPresenting} from '../features/presentation/presentationSlice';
import {selectSessionStatus, selectUser} from '../features/session/sessionSlice';
import {selectLastSyncAt} from '../features/sync/syncSlice';
import {RestoreFailedScreen} from '../screens/signIn/RestoreFailedScreen';
import {useServices} from '../services/ServicesContext';
import type {RootState} from '../store';
import {useTheme} from '../theme/useTheme';
import {catalogRoutes, firstSyncRoutes, signedInRoutes, signInRoutes} from './routes';
import type {RootStackParamList, RouteDefinition} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The first route of each set is its initial screen. */
function selectRoutes(state: RootState): RouteDefinition[] {
  if (selectSessionStatus(state) !== 'signedIn') {
    return signInRoutes;
  }
  if (selectLastSyncAt(state) === null) {
    return firstSyncRoutes;
  }
  return selectIsPresenting(state) ? catalogRoutes : signedInRoutes;
}

export function RootNavigator() {
  const {scheme, colors} = useTheme();
  const {push} = useServices();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const userId = useAppSelector(selectUser)?.id;
  const routes = useAppSelector(selectRoutes);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [scheme, colors.background],
  );

  // Presentation mode drops Home from the stack. Afterwards, Back must lead there again.
  useEffect(() => {
    const openRoutes = navigationRef.isReady() ? navigationRef.getRootState()?.routes : undefined;
    if (routes === signedInRoutes && openRoutes && openRoutes[0]?.name !== 'Home') {
      const keptRoutes = openRoutes.map(({key, name, params}) => ({key, name, params}));
      navigationRef.reset({routes: [{name: 'Home'}, ...keptRoutes]});
    }
  }, [navigationRef, routes]);

  usePushConnection();

  // `push` keeps a press until the Document route exists and this listener is added.
  useEffect(() => {
    if (routes === signedInRoutes) {
      return push.onNotificationPress(documentId =>
        navigationRef.navigate('Document', {documentId}),
      );
    }
  }, [navigationRef, push, routes]);

  if (sessionStatus === 'restoring') {
    return <Screen />;
  }
  if (sessionStatus === 'restoreFailed') {
    return <RestoreFailedScreen />;
  }
  // The key discards the stack and every screen's state when the user changes.
  return (
    <NavigationContainer key={userId} ref={navigationRef} theme={theme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {routes.map(({name, component, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
