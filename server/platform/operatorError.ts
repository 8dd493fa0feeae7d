/** A mistake that the operator can correct. The command prints its message with no stack trace. */
export class OperatorError extends Error {}
