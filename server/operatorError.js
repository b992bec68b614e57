/** A problem that whoever runs a command can mend. The command line prints its message and no stack trace. */
export class OperatorError extends Error {}
