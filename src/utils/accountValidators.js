import { z } from 'zod';

import { createValidator } from './forms';

const MAX_PASSWORD_LENGTH = 128;

// The HTML pattern admits every character that a mailbox name may hold.
const email = z
  .string()
  .trim()
  .max(254)
  .pipe(
    z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./, 'invalidEmail'),
  );
const displayName = z.string().trim().min(1).max(60);
const existingPassword = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const newPassword = z.string().min(8).max(MAX_PASSWORD_LENGTH);

const createFormValidator = shape => createValidator(z.object(shape));

export const validateSignIn = createFormValidator({
  email,
  password: existingPassword,
});

export const validateSignUp = createFormValidator({
  displayName,
  email,
  password: newPassword,
});

export const validateEmailLinkRequest = createFormValidator({ email });

export const validateProfile = createFormValidator({ displayName });

export const validateNewPassword = createFormValidator({
  password: newPassword,
});

export const validatePasswordChange = createFormValidator({
  currentPassword: existingPassword,
  password: newPassword,
});
