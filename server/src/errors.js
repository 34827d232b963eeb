import { isMissingParent } from './db/rows.js';

export class ApiError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    Object.assign(this, { statusCode, code });
  }
}

export const invalid = (message) => new ApiError(400, 'invalid', message);
export const notFound = (thing) => new ApiError(404, 'not_found', `That ${thing} was not found.`);
export const notYours = (thing) => new ApiError(403, 'forbidden', `That ${thing} is not yours.`);
export const tooLarge = (message) => new ApiError(413, 'too_large', message);
export const tooOften = (message) => new ApiError(429, 'rate_limited', message);

const FASTIFY_MESSAGES = {
  FST_ERR_BAD_URL: 'That address is not valid.',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The request is not valid JSON.',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Send the request as JSON.',
};

// As the file system, SQLite and PostgreSQL say it.
const DISK_FULL = ['ENOSPC', 'SQLITE_FULL', '53100'];

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (isMissingParent(error)) return new ApiError(404, 'not_found', 'That has just been deleted.');
  if (error.statusCode === 413) return tooLarge('That is too long to send.');
  if (error.statusCode < 500)
    return new ApiError(error.statusCode, 'invalid', FASTIFY_MESSAGES[error.code] ?? error.message);
  if (DISK_FULL.includes(error.code))
    return new ApiError(500, 'disk_full', 'The community server’s disk is full. Try again later.');
  return new ApiError(500, 'server_error', 'The community server had an error. Try again.');
}

export const isUnexpected = (error) => toApiError(error).statusCode === 500;

export function answerError(error, request, reply) {
  const { statusCode, code, message } = toApiError(error);
  if (isUnexpected(error)) request.log.error(error);
  reply.code(statusCode).send({ error: { code, message } });
}

/** Ends a command with its cause. A host with several addresses fails with no message of its own. */
export function exitWith(prefix, error) {
  console.error(`${prefix}: ${error.message || error.errors?.[0]?.message}`);
  process.exit(1);
}
