import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const accountScreens = {
  SignIn: { screen: SignInScreen, options: { title: 'Sign in' } },
  SignUp: { screen: SignUpScreen, options: { title: 'New account' } },
  ForgotPassword: { screen: ForgotPasswordScreen, options: { title: 'Reset password' } },
};
