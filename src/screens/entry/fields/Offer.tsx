import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Group } from '../../../components/ui/Group';
import type { IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';

/** On a narrower phone the icon would cost two more lines, and push them under the footer. */
const ROOMY_WIDTH = 375;

type OfferProps = { icon: IconName; title: string; subtitle: string; label: string; onTake: () => void };

/** Something that was read, for the shopper to take or leave. */
export function Offer({ icon, label, onTake, ...row }: OfferProps): ReactElement {
  const hasRoom = useWindowDimensions().width >= ROOMY_WIDTH;
  return (
    <Group>
      <Row
        {...row}
        icon={hasRoom ? icon : undefined}
        trailing={<Button label="Use" accessibilityLabel={label} variant="tinted" onPress={onTake} />}
      />
    </Group>
  );
}

/** A reading never replaces an entry, so one that differs from it is offered. */
export function ReadDifference({ read, onTake }: { read: string; onTake: () => void }): ReactElement {
  return (
    <Offer icon="eye" title="The photo says otherwise" subtitle={read} label="Use what was read" onTake={onTake} />
  );
}
