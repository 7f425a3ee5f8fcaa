import type { Mail } from '../../mail/mailer';
import { CODE_LIFETIME_MINUTES } from './codes';
import type { CodePurpose } from './tables';

const ACTION_BY_PURPOSE: Record<CodePurpose, string> = {
  verify_email: 'confirm your email address',
  reset_password: 'choose a new password',
};

export function createCodeMail(to: string, purpose: CodePurpose, code: string): Mail {
  return {
    to,
    subject: 'Your Flight Logger code',
    text:
      `Enter this code in Flight Logger to ${ACTION_BY_PURPOSE[purpose]}:\n\n${code}\n\n` +
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. ` +
      'If you did not ask for it, ignore this email.',
  };
}

export function createAlreadyRegisteredMail(to: string): Mail {
  return {
    to,
    subject: 'You already have a Flight Logger account',
    text:
      'Someone tried to create an account with this address, which already has one.\n\n' +
      'If it was you, sign in instead, or tap "Forgot password". Otherwise ignore this email.',
  };
}
