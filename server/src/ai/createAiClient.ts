import type { Environment } from '../config.ts';
import type { AiClient } from './AiClient.ts';

/** Returns null when the environment configures no AI provider. */
export const createAiClient: (environment: Environment) => AiClient | null = () => null;
