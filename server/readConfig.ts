import { z } from 'zod';

const configSchema = z.object({
  DATABASE_URL: z.string('must be the address of a PostgreSQL database').min(1),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  TRUST_PROXY: z.union([z.string().regex(/^\d+$/).transform(Number), z.string()]).optional(),
  CORS_ORIGIN: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export function readConfig(environment: Record<string, string | undefined>): z.infer<typeof configSchema> {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}
