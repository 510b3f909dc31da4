import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Ignored by git. */
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output');
