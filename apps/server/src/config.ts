import { HEARTBEAT_INTERVAL_MS } from '@planner/core/protocol/realtime';
import { APP_URL_SCHEME } from '@planner/core/protocol/auth';
import * as yup from 'yup';

export interface ServerConfig {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  /** The origin at which phones and mailed links reach the server, without a trailing slash. */
  publicUrl: string;
  /** The prefix of links that open the app, with a trailing slash. */
  appLinkBaseUrl: string;
  host: string;
  port: number;
  corsOrigins: string[];
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  /** Per client address and server instance. */
  requestsPerMinute: number;
  /** Shorter than the default only for a proxy that closes idle sockets sooner. */
  heartbeatIntervalMs: number;
  /** Per client address, route under /auth and server instance. */
  authRequestsPerMinute: number;
  /** Per recipient, counted separately for sign-up codes and magic links. */
  authMailsPerHour: number;
  /** Per inviter, to lists and groups together. */
  invitesPerDay: number;
  logLevel: string;
}

const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];

// No message quotes its value: a URL can hold a password.
function createUrlSchema(protocols: string[]): yup.StringSchema<string> {
  return yup
    .string()
    .required('${path} is required')
    .test(
      'protocol',
      `\${path} must be a URL that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
      (url) => !url || protocols.some((name) => URL.parse(url)?.protocol === `${name}:`),
    );
}

function createIntegerSchema(min: number, max: number): yup.NumberSchema {
  return yup.number().typeError('${path} must be an integer').integer().min(min).max(max);
}

const environmentSchema = yup.object({
  DATABASE_URL: createUrlSchema(['postgres', 'postgresql']),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 1_000).default(10),
  SMTP_URL: createUrlSchema(['smtp', 'smtps']),
  MAIL_FROM: yup
    .string()
    .required('${path} is required')
    .matches(/@/, { message: '${path} must contain an e-mail address', excludeEmptyString: true }),
  PUBLIC_URL: createUrlSchema(['https', 'http']),
  APP_LINK_BASE_URL: yup
    .string()
    .matches(/^[a-z][\w+.-]*:\/\/(\S+\/)?$/, '${path} must be a URL that ends with a slash')
    .default(`${APP_URL_SCHEME}://`),
  HOST: yup.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  CORS_ORIGINS: yup.string().default(''),
  TRUSTED_PROXIES: yup.string().default(''),
  REQUESTS_PER_MINUTE: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(3_000),
  HEARTBEAT_INTERVAL_MS: createIntegerSchema(5_000, HEARTBEAT_INTERVAL_MS).default(
    HEARTBEAT_INTERVAL_MS,
  ),
  AUTH_REQUESTS_PER_MINUTE: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(30),
  AUTH_MAILS_PER_HOUR: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(10),
  INVITES_PER_DAY: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(100),
  LOG_LEVEL: yup.string().oneOf(LOG_LEVELS).default('info'),
});

/** Throws one error that names every missing or invalid variable of `environment`. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = validateEnvironment(environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    appLinkBaseUrl: variables.APP_LINK_BASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    corsOrigins: splitCommaList(variables.CORS_ORIGINS),
    trustedProxies: splitCommaList(variables.TRUSTED_PROXIES),
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    heartbeatIntervalMs: variables.HEARTBEAT_INTERVAL_MS,
    authRequestsPerMinute: variables.AUTH_REQUESTS_PER_MINUTE,
    authMailsPerHour: variables.AUTH_MAILS_PER_HOUR,
    invitesPerDay: variables.INVITES_PER_DAY,
    logLevel: variables.LOG_LEVEL,
  };
}

function validateEnvironment(
  environment: Record<string, string | undefined>,
): yup.InferType<typeof environmentSchema> {
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  try {
    return environmentSchema.validateSync(nonEmptyVariables, { abortEarly: false });
  } catch (error) {
    const problems = yup.ValidationError.isError(error) ? error.errors : [String(error)];
    throw new Error(`Invalid configuration: ${problems.join('; ')}`, { cause: error });
  }
}

function splitCommaList(text: string): string[] {
  return text
    .split(',')
    .map((element) => element.trim())
    .filter((element) => element !== '');
}
