import { FAULT_STATUS } from '@job-scouting/contract/errors';
import { SECOND } from '@job-scouting/contract/time';
import { create, isAxiosError } from 'axios';
import { SERVER_URL } from '@/constants/server';
import { commonTexts } from '@/constants/texts/common';
import { isApiError, type ApiError } from './apiError';

export const http = create({
  baseURL: SERVER_URL,
  timeout: 15 * SECOND,
  // Repeats a parameter as area=a&area=b.
  paramsSerializer: { indexes: null },
});

export function bearer(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** A proxy answers 502 to 504 in place of a server that is down. */
const DOWN_STATUSES = [502, FAULT_STATUS.UNAVAILABLE, 504];

export function toApiError(failure: unknown): ApiError {
  const response = isAxiosError<unknown>(failure) ? failure.response : undefined;
  if (isAxiosError(failure) && (!response || DOWN_STATUSES.includes(response.status))) {
    return { code: 'UNAVAILABLE', message: commonTexts.unreachable };
  }
  if (!isApiError(response?.data)) return { code: 'INTERNAL', message: commonTexts.unexpected };
  const { fields, message } = response.data;
  // The server's own sentence names fields by their keys, which mean nothing to people.
  return { ...response.data, message: Object.values(fields ?? {})[0] ?? message };
}
