/** Schemas of the account forms, a push registration and a role assignment. */
import * as z from 'zod';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, ROLES } from './constants.js';
import {
  citySchema,
  documentIdSchema,
  emailSchema,
  labelSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
} from './fieldSchemas.js';

const MAX_PUSH_TOKEN_LENGTH = 4096;

// An existing password has no length rule: Firebase's reset page accepts shorter ones.
const passwordSchema = z.string('password-required').min(1, 'password-required');

export const passwordResetSchema = z.object({ email: emailSchema });

export const reauthenticationSchema = z.object({ password: passwordSchema });

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const profileSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  company: makeOptional(labelSchema),
  city: makeOptional(citySchema),
});

/** Lists the fields of `profileSchema` that differ. An empty field equals an absent one. */
export const listChangedProfileFields = (profile, otherProfile) =>
  Object.keys(profileSchema.shape).filter(
    (name) => (profile[name] ?? '') !== (otherProfile[name] ?? ''),
  );

export const registrationSchema = profileSchema.extend({
  email: emailSchema,
  password: passwordSchema
    .min(MIN_PASSWORD_LENGTH, 'password-too-short')
    .max(MAX_PASSWORD_LENGTH, 'password-too-long'),
});

export const pushRegistrationSchema = z.object({
  userId: documentIdSchema,
  token: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH),
});

export const setUserRoleSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES),
  name: makeOptional(nameSchema),
});

export const staffInvitationSchema = setUserRoleSchema.extend({ name: nameSchema });
