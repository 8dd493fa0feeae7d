import type { ReactElement } from 'react';
import { Group } from '../../components/ui/Group';
import { FactRow, Row } from '../../components/ui/Row';
import { formatDate } from '../../utils/domain/calendarDate';
import { formatCents } from '../../utils/domain/money';
import type { ReceiptFields } from '../../utils/domain/schemas/photos';

const TITLE = 'What the reader found';
const NOT_READ = 'Not read';

export function ReaderFindings({ reading }: { reading: ReceiptFields | null }): ReactElement {
  if (!reading) {
    return (
      <Group title={TITLE}>
        <Row title={NOT_READ} subtitle="The shopper typed the store, date and total." />
      </Group>
    );
  }
  const { storeName, purchaseDate, totalCents, lines } = reading;
  return (
    <>
      <Group title={TITLE}>
        <FactRow label="Store" value={storeName ?? NOT_READ} />
        <FactRow label="Purchase date" value={purchaseDate ? formatDate(purchaseDate) : NOT_READ} />
        <FactRow label="Total" value={totalCents === null ? NOT_READ : formatCents(totalCents)} />
      </Group>
      {lines.length > 0 ? (
        <Group title="Lines that it read">
          {lines.map(({ name, priceCents }, index) => (
            <FactRow key={index} label={name} value={formatCents(priceCents)} />
          ))}
        </Group>
      ) : null}
    </>
  );
}
