import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { Group } from '../../../components/ui/Group';
import type { IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';

type OfferProps = { icon: IconName; title: string; subtitle: string; label: string; onTake: () => void };

/** Something that was read, for the shopper to take or leave. */
export function Offer({ label, onTake, ...row }: OfferProps): ReactElement {
  return (
    <Group>
      <Row {...row} trailing={<Button label="Use" accessibilityLabel={label} variant="tinted" onPress={onTake} />} />
    </Group>
  );
}

/** A reading never replaces an entry, so one that differs from it is offered. */
export function ReadDifference({ read, onTake }: { read: string; onTake: () => void }): ReactElement {
  return (
    <Offer icon="eye" title="The photo says otherwise" subtitle={read} label="Use what was read" onTake={onTake} />
  );
}
