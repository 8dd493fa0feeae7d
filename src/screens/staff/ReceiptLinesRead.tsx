import type { ReactElement } from 'react';
import { Group } from '../../components/ui/Group';
import { FactRow } from '../../components/ui/Row';
import { formatCents } from '../../utils/domain/money';
import type { ReceiptFields } from '../../utils/domain/schemas/photos';

export function ReceiptLinesRead({ reading }: { reading: ReceiptFields | null }): ReactElement | null {
  if (!reading?.lines.length) return null;
  return (
    <Group title="Lines read from the receipt">
      {reading.lines.map(({ name, priceCents, quantity }, index) => (
        <FactRow key={index} label={name} value={`${quantity > 1 ? `${quantity} × ` : ''}${formatCents(priceCents)}`} />
      ))}
    </Group>
  );
}
