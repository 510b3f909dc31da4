export interface AiClient {
  /** Returns the provider's JSON output for `prompt`. The caller validates it. */
  generateJson(prompt: string): Promise<unknown>;
}
