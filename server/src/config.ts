import * as z from 'zod';

export interface Config {
  databaseUrl: string;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  appSecret: string;
  smtpUrl: string;
  mailFrom: string;
  filesDir: string;
  host: string;
  port: number;
  trustProxy: boolean | string;
  sourceAllowedHosts: string[];
}

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
}

function isEncryptedOrLocal(address: string): boolean {
  const url = new URL(address);
  return url.protocol === 'https:' || isLoopback(url.hostname);
}

const Settings = z
  .object({
    DATABASE_URL: z
      .string("must be PostgreSQL's address, like postgres://user:password@host/database")
      .regex(/^postgres(ql)?:\/\//),
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        abort: true,
        error: 'must be the address that users reach, like https://ops.example.com',
      })
      .refine(isEncryptedOrLocal, 'must use HTTPS, except on loopback'),
    APP_SECRET: z.string('must be 32 or more random characters').min(32),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: "must be the mail server's address, like smtps://user:password@host",
    }),
    MAIL_FROM: z.string('must be the address that mail comes from').includes('@'),
    FILES_DIR: z.string('must be the directory where uploads are kept').min(1),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
    // Untrusted, a proxy on this machine would make everyone look like one caller to the throttles.
    TRUST_PROXY: z.union([z.stringbool(), z.string()]).default('loopback'),
    SOURCE_ALLOWED_HOSTS: z.string().default(''),
  })
  .refine(({ HOST, PUBLIC_URL }) => isLoopback(HOST) || /^https:/i.test(PUBLIC_URL), {
    path: ['PUBLIC_URL'],
    error: 'must use HTTPS when HOST opens the server to other machines',
  });

/** Something that the person starting the program must put right; its message is all they need. */
export class SetupError extends Error {}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const { data, error } = Settings.safeParse(environment);
  if (error)
    throw new SetupError(error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join('\n'));
  return {
    databaseUrl: data.DATABASE_URL,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    appSecret: data.APP_SECRET,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    filesDir: data.FILES_DIR,
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    sourceAllowedHosts: data.SOURCE_ALLOWED_HOSTS.toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  };
}
