import { EMAIL_PATTERN, ONE_TIME_CODE_PATTERN, PASSWORD_LENGTH } from '@loyalty/core/limits';

/** People copy codes and card numbers with the spaces that they were shown with. */
export const withoutSpaces = (typed: string): string => typed.replace(/\s/g, '');

export const isEmail = (typed: string): boolean => EMAIL_PATTERN.test(typed.trim());
export const isOneTimeCode = (typed: string): boolean => ONE_TIME_CODE_PATTERN.test(withoutSpaces(typed));
export const isNewPassword = (typed: string): boolean => typed.length >= PASSWORD_LENGTH.min;
