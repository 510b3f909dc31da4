/** A problem with the input files. Its message is complete without a stack trace. */
export class ImportError extends Error {}
