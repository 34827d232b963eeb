// PostgreSQL cannot store NUL, so both databases refuse it.
export const text = (minLength, maxLength) => ({
  type: 'string',
  minLength,
  maxLength,
  pattern: '^[^\\u0000]*$',
});

export const ID = { type: 'string', pattern: '^[\\w-]{1,64}$' };

export const object = (properties, required = Object.keys(properties)) => ({
  type: 'object',
  properties,
  required,
});

/** Route options for a path with an `:id`, and a body if it takes one. */
export const byId = (body) => ({ schema: { params: object({ id: ID }), ...(body && { body }) } });
