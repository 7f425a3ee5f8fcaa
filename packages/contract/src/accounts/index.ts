import { z } from 'zod';

import { defineRoute } from '../route';
import { idSchema } from '../scalars';

const EMAIL_MESSAGE = 'Enter a valid email address.';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const passwordSchema = z.string().max(256, 'Use at most 256 characters.');
const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters.');

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

export const emailRequestSchema = z.object({ email: emailSchema });
export const signUpRequestSchema = emailRequestSchema.extend({ password: newPasswordSchema });
export const signInRequestSchema = emailRequestSchema.extend({
  password: passwordSchema.min(1, 'Enter your password.'),
});
export const codeRequestSchema = signUpRequestSchema.extend({ code: codeSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

const refreshRequestSchema = z.object({ refreshToken: z.string().max(2000) });

export const sessionTokensSchema = z.object({
  pilotId: idSchema,
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const accountRoutes = {
  signUp: defineRoute({
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Register an email and mail it a verification code',
    access: 'public',
    body: signUpRequestSchema,
  }),
  verifyEmail: defineRoute({
    method: 'post',
    path: '/auth/verify-email',
    summary: 'Verify an email with its code, set the password and start a session',
    access: 'public',
    body: codeRequestSchema,
    response: sessionTokensSchema,
  }),
  signIn: defineRoute({
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Start a session',
    access: 'public',
    body: signInRequestSchema,
    response: sessionTokensSchema,
  }),
  requestPasswordReset: defineRoute({
    method: 'post',
    path: '/auth/request-password-reset',
    summary: 'Mail a password reset code, if the email is registered',
    access: 'public',
    body: emailRequestSchema,
  }),
  resetPassword: defineRoute({
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a new password, end every session and start a new one',
    access: 'public',
    body: codeRequestSchema,
    response: sessionTokensSchema,
  }),
  refreshSession: defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshRequestSchema,
    response: sessionTokensSchema,
  }),
  signOut: defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the session of a refresh token',
    access: 'public',
    body: refreshRequestSchema,
  }),
};
