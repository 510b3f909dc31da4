import type { z } from 'zod';

export interface AiRequest {
  instructions: string;
  userText: string;
  jpegImage?: Buffer;
  schemaName: string;
  /** Providers agree only on required fields without numeric or length limits. */
  outputSchema: z.ZodObject;
  /** The deadline, which covers retries. */
  signal: AbortSignal;
}

export interface AiClient {
  /** Returns the provider's JSON output, which the caller validates. Rejects with an `AiError`. */
  generateJson(request: AiRequest): Promise<unknown>;
}
