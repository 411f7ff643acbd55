/** A violated business rule. `code` identifies the rule; `details` holds the values involved. */
export class DomainError extends Error {
  constructor(code, details = {}) {
    super(`${code}: ${JSON.stringify(details)}`);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
