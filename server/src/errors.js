export class ApiError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    Object.assign(this, { statusCode, code });
  }
}

export const invalid = (message) => new ApiError(400, 'invalid', message);
export const notFound = (thing) => new ApiError(404, 'not_found', `That ${thing} was not found.`);
export const notYours = (thing) => new ApiError(403, 'forbidden', `That ${thing} is not yours.`);

// A row that another request deleted between our check and our write.
const MISSING_PARENT = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (MISSING_PARENT.includes(error.code)) return notFound('item');
  if (error.statusCode === 413) return new ApiError(413, 'too_large', 'That is too large to send.');
  if (error.statusCode < 500) return new ApiError(error.statusCode, 'invalid', error.message);
  return new ApiError(500, 'server_error', 'Something went wrong. Try again.');
}

export function answerError(error, request, reply) {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode === 500) request.log.error(error);
  reply.code(statusCode).send({ error: { code, message } });
}
