import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choices } from '../../../components/forms/Choices';
import { spacing } from '../../../components/theme/theme';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import type { Queue, QueueFilter } from '../../../utils/domain/schemas/staff';
import { groupThousands } from '../../../utils/domain/wording/wording';
import type { RootNavigation } from '../../routes';
import { KeysSwitch } from '../keys/KeysSwitch';
import { useIsWide } from '../useIsWide';
import { ageOf } from '../wording';

type QueueHeaderProps = {
  queue: Queue | undefined;
  filter: QueueFilter | undefined;
  onFilter: (filter: QueueFilter | undefined) => void;
};

export function QueueHeader({ queue, filter, onFilter }: QueueHeaderProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isWide = useIsWide();
  const counted = (name: string, count?: number): string =>
    count === undefined ? name : `${name} ${groupThousands(count)}`;
  const choices = [
    { value: undefined, label: 'All' },
    { value: 'clean', label: counted('Clean', queue?.cleanCount) },
    { value: 'flagged', label: counted('Flagged', queue && queue.count - queue.cleanCount) },
  ] as const;
  return (
    <View style={[styles.header, isWide && styles.line]}>
      <View style={isWide && styles.figures}>
        <Text role="heading" aria-level={2} variant="title">
          {queue ? `${groupThousands(queue.count)} waiting` : 'Waiting'}
        </Text>
        {queue?.oldestSubmittedAt ? (
          <Text variant="subhead" color="secondaryInk">
            The oldest for {ageOf(queue.oldestSubmittedAt)}
          </Text>
        ) : null}
      </View>
      <View style={styles.links}>
        <Button label="Recent decisions" icon="clock" variant="link" onPress={() => navigation.navigate('Decisions')} />
        <Button label="Program" icon="bar-chart-2" variant="link" onPress={() => navigation.navigate('Program')} />
        <KeysSwitch />
      </View>
      <View style={isWide && styles.filter}>
        <Choices<QueueFilter | undefined> label="Show" choices={choices} value={filter} onChange={onFilter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: spacing.xl, rowGap: spacing.xs, paddingBottom: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center' },
  figures: { flexGrow: 1 },
  links: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  filter: { width: 340 },
});
