import { errorText, errorTexts } from '../../rules/errors/index.js';

/** A request that is turned down. Its body is `{code, message, ...details}`. */
export class ApiError extends Error {
  constructor(status, code, details = {}) {
    super(errorText(code, details));
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { ...this.details, code: this.code, message: this.message };
  }
}

export const invalid = (code, details) => new ApiError(400, code, details);
export const unauthorized = (code = 'sign_in_required') => new ApiError(401, code);
export const forbidden = (code, details) => new ApiError(403, code, details);
export const notFound = () => new ApiError(404, 'not_found');
export const conflict = (code, details) => new ApiError(409, code, details);

/** Something for the administrator to fix, said in one line. */
export class SetupError extends Error {}

export function found(row) {
  if (!row) throw notFound();
  return row;
}

/** Parses with a zod schema. A rule whose message is an error code is refused with that code. */
export function parse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;

  const [{ message, path, params }] = error.issues;
  const field = path.join('.') || null;
  if (Object.hasOwn(errorTexts, message)) throw invalid(message, { ...params, field });
  const problem = message.replace(/^Invalid input: /, '');
  throw invalid('invalid_input', { field, problem: field ? `${field}: ${problem}` : problem });
}
