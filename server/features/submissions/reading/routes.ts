import { type CalendarDate, dateInZone } from '../../../../src/utils/domain/calendarDate';
import {
  barcodeReadingSchema,
  type DateReading,
  dateReadingSchema,
  dateRequestSchema,
  photoKeySchema,
  receiptReadingSchema,
  receiptRequestSchema,
} from '../../../../src/utils/domain/schemas/photos';
import type { ProgramTerms } from '../../../../src/utils/domain/schemas/program';
import { checkEligibility } from '../../../../src/utils/domain/submissions/eligibility';
import { receiptKeys } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Context } from '../../../platform/context';
import type { Api } from '../../../platform/http/api';
import { type NewJob, stageJobs } from '../../../platform/jobs/jobs';
import { readLabelFor, readReceiptFor } from '../../reading/asking/readForOwner';
import { chooseBestBy, labelledDates } from '../../reading/label/date/chooseBestBy';
import type { LabelFindings } from '../../reading/label/findings';
import { receiptFields } from '../../reading/receiptReading';
import { labelFindings } from '../../reading/stored/storedReadings';
import { findHolding } from '../duplicates/holders';
import type { LookAlike } from '../duplicates/twins';

/** Asking about the photos of a claim that has been sent can bring a new reading, which its marks must follow. */
function compareAfter({ db, log, now }: Context, reading: Promise<unknown>, claims: LookAlike[]): void {
  const jobs = claims.map(({ id, userId }): NewJob => ({ kind: 'compare', subject: id, userId }));
  reading
    .then(() => stageJobs(db, jobs, now()))
    .catch((error: unknown) => log.warn({ err: error }, "A claim's marks could not be renewed"));
}

function datesOn(
  findings: LabelFindings | null,
  near: CalendarDate,
  program: ProgramTerms,
): Omit<DateReading, 'unavailable'> {
  if (!findings) return { bestByDate: null, printed: null, labelledDates: [] };
  const bestBy = chooseBestBy(findings, near, (date) => checkEligibility(near, date, program).isEligible);
  const { bestByDate = null, printed = null } = bestBy ?? {};
  return { bestByDate, printed, labelledDates: labelledDates(findings, near) };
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
      const fields = receiptFields(receipt);
      const { twins, ...holding } = await findHolding(context.db, user.id, receipt, fields);
      compareAfter(
        context,
        ended,
        twins.filter(({ receiptKeys: keys }) => keys[0] === body.photoKey),
      );
      return { ...fields, ...holding, unavailable };
    },
  );

  api.post(
    '/dates/read',
    {
      schema: { summary: "Read a pack's best-by date", body: dateRequestSchema, response: { 200: dateReadingSchema } },
    },
    async ({ caller: { user, program }, body }) => {
      const { photo, unavailable } = await readLabelFor(context, user, body.photoKey, 'date');
      return { ...datesOn(labelFindings(photo, 'date'), body.near, program), unavailable };
    },
  );

  api.post(
    '/barcodes/read',
    { schema: { summary: "Read a pack's barcode", body: photoKeySchema, response: { 200: barcodeReadingSchema } } },
    async ({ caller: { user, program }, body }) => {
      const { photo, unavailable } = await readLabelFor(context, user, body.photoKey, 'barcode');
      const findings = labelFindings(photo, 'barcode');
      const code = findings?.barcode?.value;
      return {
        upc: code?.upc ?? null,
        ...datesOn(findings, dateInZone(context.now(), user.timeZone), program),
        isDateInCode: Boolean(code?.bestByDate),
        unavailable,
      };
    },
  );
}
