import {ForgotPasswordScreen} from '../../screens/signIn/ForgotPasswordScreen';
import {RenewSessionScreen} from '../../screens/signIn/RenewSessionScreen';
import {SignInScreen} from '../../screens/signIn/SignInScreen';
import type {RouteDefinition} from '../types';

const forgotPasswordRoute: RouteDefinition = {
  name: 'ForgotPassword',
  component: ForgotPasswordScreen,
};

export const signInRoutes: RouteDefinition[] = [
  {name: 'SignIn', component: SignInScreen},
  forgotPasswordRoute,
];

export const renewSessionRoutes: RouteDefinition[] = [
  {name: 'RenewSession', component: RenewSessionScreen, options: {animation: 'slide_from_bottom'}},
  forgotPasswordRoute,
];
