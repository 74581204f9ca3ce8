/**
 * A change that did not happen, for a reason a person can be told.
 * `code` names its message under `refusals` in the locale files, and `details` fills that in.
 */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

/** Runs `work`, and reports any failure of the phone as a refusal with this code. */
export async function orRefuse(code, work) {
  try {
    return await work();
  } catch (cause) {
    throw new Refusal(code, { cause });
  }
}
