import type {TFunction} from 'i18next';
import {z} from 'zod';

import {getFailureReason} from '../../sync/failures';

type PasswordResetValues = {email: string};
type SignInValues = PasswordResetValues & {password: string};

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

function createEmailSchema(t: TFunction) {
  return z
    .string()
    .trim()
    .regex(/^\S+@\S+$/, t('account.invalidEmail'));
}

export function createPasswordResetSchema(
  t: TFunction,
): z.ZodType<PasswordResetValues, PasswordResetValues> {
  return z.object({email: createEmailSchema(t)});
}

export function createSignInSchema(t: TFunction): z.ZodType<SignInValues, SignInValues> {
  return z.object({
    email: createEmailSchema(t),
    password: z.string().min(1, t('account.passwordRequired')),
  });
}

export function describeAccountError(error: unknown, t: TFunction): string {
  switch (getFailureReason(error)) {
    case 'invalid_credentials':
      return t('account.errors.credentials');
    case 'network':
    case 'timeout':
    case 'invalid_response':
      return t('account.errors.unreachable');
    case 'rate_limited':
      return t('account.errors.rateLimited');
    case 'storage_full':
      return t('account.errors.storageFull');
    default:
      return t('account.errors.unknown');
  }
}
