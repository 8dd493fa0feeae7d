import type { Logger } from 'pino';
import type { Db } from './database/tables';
import type { SweepWatch } from './jobs/sweepWatch';
import type { AirwallexClient } from './services/airwallex/client';
import type { ReceiptReader } from './services/bedrock';
import type { SendMail, SendPasscode } from './services/mail';
import type { PhotoStore } from './services/photoStore';
import type { Settings } from './settings/settings';
import type { Timestamp } from './time';

/** Everything outside the process's own memory that a feature can reach. */
export type Context = {
  settings: Settings;
  /** Where people open the app, with no slash at its end. Null in live mode without PUBLIC_URL. */
  publicUrl: string | null;
  db: Db;
  log: Logger;
  now: () => Date;
  sweepWatch: SweepWatch;
  photoStore: PhotoStore;
  sendPasscode: SendPasscode;
  sendMail: SendMail;
  readReceipt: ReceiptReader | null;
  airwallex: AirwallexClient;
  /** When this process next compares the payouts with Airwallex's transfers. Unset until it has done so once. */
  reconciliation: {
    dueAt?: Timestamp;
    /** Whether the database was found at the start to hold every outcome that shoppers have been told of. */
    isUnbroken?: Promise<boolean>;
  };
};
