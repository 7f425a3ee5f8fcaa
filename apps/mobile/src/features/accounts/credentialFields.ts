import type { TextFieldProps } from '../../ui/Field';

export const EMAIL_FIELD: TextFieldProps = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const PASSWORD_FIELD: TextFieldProps = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
};

export const NEW_PASSWORD_FIELD: TextFieldProps = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: 'At least 8 characters.',
};

export const CODE_FIELD: TextFieldProps = {
  label: 'Six-digit code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
};
