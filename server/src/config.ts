import { readFileSync } from 'node:fs';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Its message names a variable and never holds a secret, so it is safe to print. */
export class ConfigError extends Error {}

/** Parses `environment` with `schema`. A blank variable counts as missing. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return variables[name] === undefined
      ? `Missing environment variable ${name}`
      : `Invalid environment variable ${name}: ${message}`;
  });
  throw new ConfigError(lines.join('\n'));
}

/** Parses the variables of an optional feature. Returns null when none of them is set. */
export function parseVariableGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | null {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]?.trim());
  return isConfigured ? parseEnvironment(schema, environment) : null;
}

/** Returns the schema of a variable that holds a path. Its output is the file's parsed content. */
export function createFileSchema<Content>(
  parseContent: (bytes: Buffer) => Content,
): z.ZodType<Content> {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch (error) {
      // A parser's message can quote the private key.
      const { code, name } = error as NodeJS.ErrnoException;
      context.addIssue(`cannot read or parse the file (${code ?? name})`);
      return z.NEVER;
    }
  });
}

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'expected comma-separated IP addresses, CIDR ranges, "loopback", "linklocal" or "uniquelocal"',
);

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'expected a postgres:// URL with a percent-encoded password',
});

const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected an smtp:// or smtps:// URL with a percent-encoded password',
  }),
  MAIL_FROM: z.string().includes('@', 'expected an email address'),
  SERVER_SECRET: z.string().min(32, 'expected at least 32 characters'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

export function readConfig(environment: Environment): z.output<typeof configSchema> {
  return parseEnvironment(configSchema, environment);
}
