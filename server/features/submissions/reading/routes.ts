import { dateInZone } from '../../../../src/utils/domain/calendarDate';
import {
  barcodeReadingSchema,
  dateReadingSchema,
  dateRequestSchema,
  photoKeySchema,
  receiptReadingSchema,
  receiptRequestSchema,
} from '../../../../src/utils/domain/schemas/photos';
import { receiptKeys } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Context } from '../../../platform/context';
import type { Api } from '../../../platform/http/api';
import { type NewJob, stageJobs } from '../../../platform/jobs/jobs';
import { readLabelFor, readReceiptFor } from '../../reading/asking/readForOwner';
import { chooseBestBy } from '../../reading/label/date/chooseBestBy';
import { receiptFields } from '../../reading/receiptReading';
import { labelFindings } from '../../reading/stored/storedReadings';
import { findLookAlikes, isCertainTwin, type LookAlike } from '../duplicates/twins';

/** Asking about the photos of a claim that has been sent can bring a new reading, which its marks must follow. */
function compareAfter({ db, log, now }: Context, reading: Promise<unknown>, claims: LookAlike[]): void {
  const jobs = claims.map(({ id, userId }): NewJob => ({ kind: 'compare', subject: id, userId }));
  reading
    .then(() => stageJobs(db, jobs, now()))
    .catch((error: unknown) => log.warn({ err: error }, "A claim's marks could not be renewed"));
}

export function readingRoutes(api: Api, context: Context): void {
  api.post(
    '/receipts/read',
    {
      schema: {
        summary: 'Read an uploaded receipt',
        body: receiptRequestSchema,
        response: { 200: receiptReadingSchema },
      },
    },
    async ({ caller: { user }, body }) => {
      const { receipt, unavailable, ended } = await readReceiptFor(context, user, receiptKeys(body));
      const twins = (await findLookAlikes(context.db, { paper: receipt })).filter(isCertainTwin);
      compareAfter(
        context,
        ended,
        twins.filter(({ receiptKeys: keys }) => keys[0] === body.photoKey),
      );
      const isEditable = twins.every(({ userId, status }) => userId === user.id && status === 'pending');
      return {
        ...receiptFields(receipt),
        alreadyClaimed: twins.length > 0,
        ownClaimId: (isEditable && twins[0]?.id) || null,
        unavailable,
      };
    },
  );

  api.post(
    '/dates/read',
    {
      schema: { summary: "Read a pack's best-by date", body: dateRequestSchema, response: { 200: dateReadingSchema } },
    },
    async ({ caller: { user }, body }) => {
      const { photo, unavailable } = await readLabelFor(context, user, body.photoKey, 'date');
      const findings = labelFindings(photo, 'date');
      const bestBy = findings && chooseBestBy(findings, body.near);
      return { bestByDate: bestBy?.bestByDate ?? null, printed: bestBy?.printed ?? null, unavailable };
    },
  );

  api.post(
    '/barcodes/read',
    { schema: { summary: "Read a pack's barcode", body: photoKeySchema, response: { 200: barcodeReadingSchema } } },
    async ({ caller: { user }, body }) => {
      const { photo, unavailable } = await readLabelFor(context, user, body.photoKey, 'barcode');
      const findings = labelFindings(photo, 'barcode');
      const bestBy = findings && chooseBestBy(findings, dateInZone(context.now(), user.timeZone));
      const code = findings?.barcode?.value;
      return {
        upc: code?.upc ?? null,
        bestByDate: bestBy?.bestByDate ?? null,
        isDateInCode: Boolean(code?.bestByDate),
        unavailable,
      };
    },
  );
}
