import type { ErrorBody } from '@job-scouting/contract/errors';
import { commonTexts } from '@/constants/texts/common';

/** Every failed call has this shape. `UNAVAILABLE` also stands for no answer at all. */
export type ApiError = ErrorBody;

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && !(error instanceof Error) && 'code' in error;
}

export function errorText(error: unknown): string {
  return isApiError(error) ? error.message : commonTexts.unexpected;
}

/** A link with a mistyped id leads nowhere too, and no retry would help. */
export function isGone(error: unknown): boolean {
  return isApiError(error) && (['NOT_FOUND', 'FORBIDDEN'].includes(error.code) || !!error.fields?.id);
}
