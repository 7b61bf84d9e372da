import * as yup from 'yup';
import { MAX_PASSWORD_LENGTH } from '../limits';
import { createTextSchema } from '../model/field-schemas';
import type { User } from '../model/types';
import { displayNameSchema, newPasswordSchema } from './auth';

/** How long a session that began with a mailed code or link can set a password without the old one. */
export const PASSWORD_RESET_WINDOW_MINUTES = 30;

export const updateAccountRequestSchema = yup.object({ displayName: displayNameSchema });

export const setPasswordRequestSchema = yup.object({
  currentPassword: createTextSchema('A password', MAX_PASSWORD_LENGTH).optional(),
  newPassword: newPasswordSchema,
});

export type UpdateAccountRequest = yup.InferType<typeof updateAccountRequestSchema>;
export type SetPasswordRequest = yup.InferType<typeof setPasswordRequestSchema>;

/** `GET /account`, and the response to each change. */
export interface Account {
  user: User;
  /** False for an account that was created by a magic link and has not set a password. */
  hasPassword: boolean;
  /** False without a password, and within `PASSWORD_RESET_WINDOW_MINUTES` of a mailed sign-in. */
  requiresCurrentPassword: boolean;
}
