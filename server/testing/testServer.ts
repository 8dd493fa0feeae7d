import { randomUUID } from 'node:crypto';
import type { User } from '../../src/utils/domain/schemas/account';
import type { ProgramTerms } from '../../src/utils/domain/schemas/program';
import { startServer } from '../app/startServer';
import { SWEEPS } from '../app/sweeps';
import { TRIAL_REVIEWER } from '../app/trial';
import { showUser } from '../features/accounts/shownUser';
import { startSession } from '../features/accounts/signIn/sessions';
import { upsertUser } from '../features/accounts/users';
import { setTerms } from '../features/program/program';
import type { Context } from '../platform/context';
import { createLog } from '../platform/log';
import { type AirwallexStandIn, startAirwallexStandIn } from '../platform/services/airwallex/standIn/standIn';
import { type AirwallexSettings, readSettings } from '../platform/settings/settings';
import { Account } from './account';
import { Client } from './client';
import { createStorage } from './database/storage';
import { type BedrockStandIn, clientConfigFor, startBedrockStandIn } from './standIns/bedrockStandIn';
import { TEST_BUCKET_KEYS } from './standIns/bucketSettings';
import { type Mailbox, startMailbox } from './standIns/mailbox';

export type TestServerOptions = {
  /** Settings, by their environment names. */
  environment?: Record<string, string>;
  webDir?: string;
  /** Where the clock starts. It runs on from there. */
  startAt?: string;
  /** Where the stand-in for Airwallex keeps its books. In memory if left out. */
  airwallexFile?: string;
  /** Runs the sweeps on their timers and has the stand-in pay by itself, as in a trial. Otherwise call `sweep`. */
  paysByItself?: boolean;
  bucketDeadlineMs?: number;
};

export type TestServer = {
  url: string;
  environment: Record<string, string>;
  readonly context: Context;
  mailbox: Mailbox;
  bedrock: BedrockStandIn;
  airwallex: AirwallexStandIn;
  logLines: string[];
  /** A client with no token. */
  stranger: Client;
  /** `skew` puts the server's own clock that far from the true time, which the stand-ins keep. */
  clock: { now(): Date; set(instant: string): void; advance(ms: number): void; skew(ms: number): void };
  /** Signs in without the mail, as a new shopper unless `email` is given. */
  signIn(email?: string, profile?: Partial<Pick<User, 'displayName' | 'timeZone'>>): Promise<Account>;
  reviewer(): Promise<Account>;
  setProgram(changes: Partial<ProgramTerms>): Promise<void>;
  /** Runs each sweep once. */
  sweep(): Promise<void>;
  /** Stops the server, and keeps its data and its address for `resume`. */
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
};

/** A server has no model unless it is given this. */
export const WITH_BEDROCK = { environment: { BEDROCK_MODEL_ID: 'test-model' } } satisfies TestServerOptions;

export function serviceEnvironment({ smtpUrl }: Mailbox, airwallex: AirwallexSettings): Record<string, string> {
  return {
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'rewards@example.com',
    AIRWALLEX_BASE_URL: airwallex.baseUrl,
    AIRWALLEX_CLIENT_ID: airwallex.clientId,
    AIRWALLEX_API_KEY: airwallex.apiKey,
    AIRWALLEX_WEBHOOK_SECRET: airwallex.webhookSecret,
  };
}

function movableClock(startAt?: string): TestServer['clock'] & { trueNow(): Date } {
  let skewMs = 0;
  let offsetMs = startAt ? Date.parse(startAt) - Date.now() : 0;
  return {
    now: () => new Date(Date.now() + offsetMs + skewMs),
    trueNow: () => new Date(Date.now() + offsetMs),
    skew(ms) {
      skewMs = ms;
    },
    set(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    advance(ms) {
      offsetMs += ms;
    },
  };
}

/** The real server, in this process, with storage of its own and a loopback stand-in for each outside service. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const clock = movableClock(options.startAt);
  const [storage, mailbox, bedrock, airwallex] = await Promise.all([
    createStorage(),
    startMailbox(),
    startBedrockStandIn(),
    startAirwallexStandIn({
      file: options.airwallexFile,
      now: clock.trueNow,
      paysAfterMs: options.paysByItself ? 1000 : undefined,
    }),
  ]);
  const environment = {
    ...storage.environment,
    ...serviceEnvironment(mailbox, airwallex.settings),
    ...options.environment,
  };
  const logLines: string[] = [];
  const start = (port: string) =>
    startServer(readSettings({ ...environment, PORT: port }), {
      log: createLog('info', { write: (line) => logLines.push(line) }),
      webDir: options.webDir,
      now: clock.now,
      bedrockConfig: clientConfigFor(bedrock),
      bucketOptions: { credentials: TEST_BUCKET_KEYS, deadlineMs: options.bucketDeadlineMs },
      manualSweeps: !options.paysByItself,
    });

  let server = await start('0');
  const { url } = server;

  const signIn: TestServer['signIn'] = async (email = `shopper-${randomUUID()}@example.com`, profile = {}) => {
    const { db } = server.context;
    const row = await upsertUser(db, email, clock.now());
    const details = { displayName: row.displayName ?? 'Test Shopper', ...profile };
    await db.updateTable('users').set(details).where('id', '=', row.id).execute();
    return new Account(url, await startSession(db, row.id, clock.now()), await showUser(db, row.id), clock.now);
  };

  return {
    url,
    environment,
    get context() {
      return server.context;
    },
    mailbox,
    bedrock,
    airwallex,
    logLines,
    stranger: new Client(url),
    clock,
    signIn,
    reviewer: () => signIn(TRIAL_REVIEWER, { displayName: 'Test Reviewer' }),
    async setProgram(changes) {
      await setTerms(server.context.db, changes);
    },
    async sweep() {
      for (const { run } of SWEEPS) await run(server.context);
    },
    pause: () => server.stop(),
    async resume() {
      server = await start(new URL(url).port);
    },
    async stop() {
      await Promise.all([bedrock.stop(), server.stop()]);
      await Promise.all([mailbox.stop(), airwallex.stop(), storage.remove()]);
    },
  };
}
