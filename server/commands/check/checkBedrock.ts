import { dateInZone } from '../../../src/utils/domain/calendarDate';
import { formatCents } from '../../../src/utils/domain/money/money';
import { createReceiptReader } from '../../platform/services/bedrock';
import { drawReceipt, USUAL_LINES } from '../drawn/receiptPicture';
import { type Finding, failure } from './finding';

const ADVICE: [RegExp, string][] = [
  [/AWS_REGION/, 'Set AWS_REGION to a region that has the model.'],
  [/Credentials|UnrecognizedClient|ExpiredToken|Signature/, "Check AWS's credential variables."],
  [/AccessDenied/, 'Allow bedrock:InvokeModel on this model, and see that the account has access to it.'],
  [
    /Validation|ResourceNotFound/,
    'Check BEDROCK_MODEL_ID and AWS_REGION. The model must take images and tools, and some need an inference profile.',
  ],
  [/Throttling|ServiceQuota|ServiceUnavailable/, "Try again later, or raise the account's quota for this model."],
  [/ModelTimeout/, 'Choose a model that answers sooner.'],
  [/Timeout|Abort/, 'Nothing answered. Check the firewall, or choose a model that answers within 15 s.'],
];

export async function checkBedrock(modelId: string): Promise<Finding> {
  const date = dateInZone(new Date(), 'UTC');
  const totalCents = USUAL_LINES.reduce((sum, line) => sum + line.priceCents, 0);
  try {
    const read = await createReceiptReader(modelId);
    const { reading } = await read(await drawReceipt({ date }));
    const printed = `${date} and ${formatCents(totalCents)}`;
    if (reading?.purchaseDate === date && reading.totalCents === totalCents) {
      return { said: `Read a drawn receipt's date and total rightly: ${printed}.` };
    }
    const total = reading?.totalCents ? formatCents(reading.totalCents) : 'no total';
    return {
      said: `The model read ${reading?.purchaseDate ?? 'no date'} and ${total} from a receipt that says ${printed}.`,
      mend: 'Choose another model that takes images and tools, or unset BEDROCK_MODEL_ID.',
    };
  } catch (error) {
    return failure(error, ADVICE, 'Check AWS_REGION.');
  }
}
