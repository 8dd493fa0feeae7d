import { resolve } from 'node:path';
import type { z } from 'zod';
import type { Mode } from '../../../src/utils/domain/schemas/program';
import { OperatorError } from '../operatorError';
import { bucketSchema, isPrivateInTransit, serverSchema, storageSchema, type Variables } from './variables';

export type MailSettings = { smtpUrl: string; from: string };
export type AirwallexSettings = { baseUrl: string; clientId: string; apiKey: string; webhookSecret: string };
export type BucketSettings = { name: string; region: string; endpoint?: string };
export type StorageSettings = { mode: Mode; dataDir: string; databaseUrl?: string };

export type Settings = StorageSettings & {
  host: string;
  port: number;
  /** An origin, with no slash at its end. Features use the context's, which has a trial's default. */
  publicUrl?: string;
  appleAppId?: string;
  /** As Android prints them: pairs of capital hex digits, with colons between. */
  androidCertificates: string[];
  trustedProxies: string[];
  productApiUrl: string;
  /** `none` says that photos which were in a bucket have been put back in the data folder. */
  photoBucket?: BucketSettings | 'none';
  mail?: MailSettings;
  /** The mail provider's quota, which codes and notices share. */
  mailPerDay: number;
  bedrockModelId?: string;
  airwallex?: AirwallexSettings;
};

type Environment = Record<string, string | undefined>;

const AIRWALLEX_PRODUCTION_HOST = /^api\.airwallex\.com\.?$/;
const AIRWALLEX_SANDBOX_HOST = /(demo|sandbox)\.airwallex\.com\.?$/;
const AIRWALLEX_NAMES = [
  'AIRWALLEX_BASE_URL',
  'AIRWALLEX_CLIENT_ID',
  'AIRWALLEX_API_KEY',
  'AIRWALLEX_WEBHOOK_SECRET',
] as const;

function refuse(problems: string[]): never {
  throw new OperatorError(['These settings need attention:', ...problems].join('\n  '));
}

/** A variable that is blank counts as unset, as it does when a line of `.env` is left unfilled. */
function parse<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  return parsed.success
    ? parsed.data
    : refuse(parsed.error.issues.map((issue) => `${issue.path[0]?.toString()} ${issue.message}`));
}

function combinationProblems(variables: Variables): string[] {
  const isLive = variables.MODE === 'live';
  const missing = (names: readonly (keyof Variables)[], reason: string): string[] =>
    names.filter((name) => !variables[name]).map((name) => `${name} is needed ${isLive ? 'in live mode' : reason}`);

  const problems: string[] = [];
  if (isLive || variables.SMTP_URL) problems.push(...missing(['SMTP_URL', 'MAIL_FROM'], 'to send mail'));
  if (isLive || AIRWALLEX_NAMES.some((name) => variables[name])) {
    problems.push(...missing(AIRWALLEX_NAMES, 'with the other Airwallex settings'));
  }
  // Behind a proxy that is not named, every shopper would share one network's allowances.
  if (isLive && !variables.TRUST_PROXY) {
    problems.push("TRUST_PROXY is needed in live mode: the reverse proxy's address, or none if there is no proxy");
  }
  if (isLive && variables.PUBLIC_URL && !isPrivateInTransit(variables.PUBLIC_URL)) {
    problems.push('PUBLIC_URL must use https in live mode');
  }
  if ((variables.APPLE_APP_ID || variables.ANDROID_CERT_SHA256) && !variables.PUBLIC_URL) {
    problems.push("PUBLIC_URL is needed for the phone apps' passkeys");
  }
  const airwallexHost = variables.AIRWALLEX_BASE_URL ? new URL(variables.AIRWALLEX_BASE_URL).hostname : '';
  if (!isLive && AIRWALLEX_PRODUCTION_HOST.test(airwallexHost)) {
    problems.push("AIRWALLEX_BASE_URL is Airwallex's production host, which trial mode refuses");
  }
  // Real balances would be marked paid while no money moved.
  if (isLive && AIRWALLEX_SANDBOX_HOST.test(airwallexHost)) {
    problems.push("AIRWALLEX_BASE_URL is Airwallex's sandbox, which live mode refuses");
  }
  return problems;
}

function toStorageSettings(variables: z.infer<typeof storageSchema>): StorageSettings {
  return { mode: variables.MODE, dataDir: resolve(variables.DATA_DIR), databaseUrl: variables.DATABASE_URL };
}

function toBucketSettings(variables: z.infer<typeof bucketSchema>): Settings['photoBucket'] {
  const { PHOTO_BUCKET: name, AWS_REGION: region, AWS_ENDPOINT_URL_S3, AWS_ENDPOINT_URL } = variables;
  // The SDK falls back in the same way, and `check` must look where the SDK does.
  const endpoint = AWS_ENDPOINT_URL_S3 ?? AWS_ENDPOINT_URL;
  if (name === undefined || name === 'none') return name;
  return region ? { name, region, endpoint } : refuse(['AWS_REGION is needed with PHOTO_BUCKET']);
}

export function readBucketSettings(environment: Environment): Settings['photoBucket'] {
  return toBucketSettings(parse(bucketSchema, environment));
}

/** All that the admin commands need, so that they work before mail and payouts are set up. */
export function readStorageSettings(environment: Environment): StorageSettings {
  return toStorageSettings(parse(storageSchema, environment));
}

export function readSettings(environment: Environment): Settings {
  const variables = parse(serverSchema, environment);
  const problems = combinationProblems(variables);
  if (problems.length > 0) refuse(problems);

  const { SMTP_URL: smtpUrl, MAIL_FROM: from } = variables;
  const [baseUrl, clientId, apiKey, webhookSecret] = AIRWALLEX_NAMES.map((name) => variables[name]);
  return {
    ...toStorageSettings(variables),
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    appleAppId: variables.APPLE_APP_ID,
    androidCertificates: variables.ANDROID_CERT_SHA256 ?? [],
    trustedProxies: variables.TRUST_PROXY ?? [],
    productApiUrl: variables.EXPO_PUBLIC_PRODUCT_API_URL,
    photoBucket: toBucketSettings(variables),
    mail: smtpUrl && from ? { smtpUrl, from } : undefined,
    mailPerDay: variables.MAIL_PER_DAY,
    bedrockModelId: variables.BEDROCK_MODEL_ID,
    airwallex:
      baseUrl && clientId && apiKey && webhookSecret ? { baseUrl, clientId, apiKey, webhookSecret } : undefined,
  };
}
