import type {TFunction} from 'i18next';
import {z} from 'zod';

function createTextSchema(t: TFunction, maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, t('common.tooLong', {max: maxLength}));
}

export function createRequiredTextSchema(
  t: TFunction,
  maxLength: number,
  emptyMessage: string,
) {
  return createTextSchema(t, maxLength).min(1, emptyMessage);
}

/** Turns an empty field into null. */
export function createOptionalTextSchema(t: TFunction, maxLength: number) {
  return createTextSchema(t, maxLength).transform(text => text || null);
}
