/** Something that the person at the command line can mend. It is printed as one message, without a stack. */
export class OperatorError extends Error {}
