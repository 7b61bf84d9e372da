import * as yup from 'yup';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits';
import { createRequiredTextSchema, createTextSchema, trimIfString } from '../model/field-schemas';
import type { User } from '../model/types';
import { countCodePoints, normalizeEmail } from '../text/clean-text';

// Forms and routes share these schemas, so the messages are written for the user.

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const APP_URL_SCHEME = 'nestedlists';

export const emailSchema = yup
  .string()
  .transform((email: unknown) => (typeof email === 'string' ? normalizeEmail(email) : email))
  .required('Enter your e-mail address.')
  .max(MAX_EMAIL_LENGTH, 'That e-mail address is too long.')
  .email("That doesn't look like an e-mail address.");

export const newPasswordSchema = createTextSchema('A password', MAX_PASSWORD_LENGTH).test(
  'minLength',
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  (password) => typeof password !== 'string' || countCodePoints(password) >= MIN_PASSWORD_LENGTH,
);

export const displayNameSchema = createRequiredTextSchema(
  'A name',
  MAX_DISPLAY_NAME_LENGTH,
  'Enter your name.',
).transform(trimIfString);

export const codeSchema = yup
  .string()
  .defined()
  .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code.`);

export const signUpRequestSchema = yup.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const loginRequestSchema = yup.object({
  email: emailSchema,
  password: createTextSchema('A password', MAX_PASSWORD_LENGTH).required('Enter your password.'),
});

export const magicLinkRequestSchema = yup.object({ email: emailSchema });

export type SignUpRequest = yup.InferType<typeof signUpRequestSchema>;
export type LoginRequest = yup.InferType<typeof loginRequestSchema>;

/** Returned by sign-up and magic-link requests. A mailed code works only together with its secret. */
export interface AuthAttempt {
  attemptSecret: string;
}

/** Proof of an address: the typed code with its attempt, or the token of the mailed link. */
export type VerifyRequest = { attemptSecret: string; code: string } | { linkToken: string };

export interface Session {
  token: string;
  user: User;
}
