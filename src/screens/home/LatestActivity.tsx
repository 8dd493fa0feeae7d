import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LoadingState } from '../../components/feedback/States';
import { ProductCredit } from '../../components/submissions/ProductCredit';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { selectLatest } from '../../store/account/latestSlice';
import { notListedIn, selectDraftRows } from '../../store/drafts/shown/draftRows';
import { useAppSelector } from '../../store/hooks';
import { formatCents } from '../../utils/domain/money/money';
import type { Program } from '../../utils/domain/schemas/program';
import { howNearBestBy } from '../../utils/format/help';
import { type Activity, ActivityRow, imageOf, useOpenActivity } from '../shared/ActivityRow';

function HowItWorks({ program, action }: { program: Program; action: ReactElement }): ReactElement {
  return (
    <Group
      title="Three steps to earn"
      action={action}
      footnote={`Not buying it? Report it on the shelf with a Shelfie and earn ${formatCents(program.shelfieRewardCents)}.`}
    >
      <Row icon="file-text" title="1. Photograph the receipt" subtitle="From any grocery store" />
      <Row icon="maximize" title="2. Scan the barcode" subtitle="On the item that you bought" />
      <Row icon="calendar" title="3. Photograph the date" subtitle={howNearBestBy(program)} />
    </Group>
  );
}

type LatestActivityProps = { program: Program | null; isCutOff: boolean; onOpenHistory: () => void };

export function LatestActivity({ program, isCutOff, onOpenHistory }: LatestActivityProps): ReactElement {
  const latest = useAppSelector(selectLatest);
  const drafts = notListedIn(latest ?? [], useAppSelector(selectDraftRows));
  const open = useOpenActivity();
  const rowOf = (row: Activity): ReactElement => <ActivityRow key={row.id} row={row} onPress={() => open(row)} />;
  const history = <Button label="History" variant="plain" onPress={onOpenHistory} />;
  return (
    <>
      {drafts.length > 0 ? <Group title="Not sent yet">{drafts.map(rowOf)}</Group> : null}
      {latest === null && !isCutOff ? <LoadingState /> : null}
      {latest?.length === 0 && program ? <HowItWorks program={program} action={history} /> : null}
      {latest?.length ? (
        <View>
          <Group title="Latest" action={history}>
            {latest.map(rowOf)}
          </Group>
          {[...drafts, ...latest].some(imageOf) ? <ProductCredit /> : null}
        </View>
      ) : null}
    </>
  );
}
