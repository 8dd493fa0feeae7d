import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../../components/theme/theme';
import { themedStyles } from '../../../components/theme/useTheme';
import { Group } from '../../../components/ui/Group';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { countOf } from '../../../utils/domain/wording/wording';

type RankingProps = {
  title: string;
  /** What is counted, such as "claim". */
  noun: string;
  /** The largest first. */
  entries: { name: string; count: number; detail?: string }[];
  empty: string;
  footnote?: string;
};

export function Ranking({ title, noun, entries, empty, footnote }: RankingProps): ReactElement {
  const styles = useStyles();
  const most = entries[0]?.count ?? 1;
  return (
    <Group title={title} footnote={footnote}>
      {entries.length === 0 ? <Row title={empty} titleColor="secondaryInk" /> : null}
      {entries.map(({ name, count, detail }) => (
        <View key={name} accessible>
          <Row
            title={name}
            subtitle={detail}
            trailing={<Text isTabular>{countOf(count, noun)}</Text>}
            footer={<View style={[styles.bar, { width: `${(100 * count) / most}%` }]} />}
          />
        </View>
      ))}
    </Group>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: spacing.xs, minWidth: spacing.xs, borderRadius: radius.round, backgroundColor: colors.tint },
}));
