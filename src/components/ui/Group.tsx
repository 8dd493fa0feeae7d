import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Text } from './Text';

type SectionProps = {
  title?: string;
  /** A plain button beside the title. */
  action?: ReactNode;
  /** Small print under the content. */
  footnote?: string;
  children?: ReactNode;
};

export function Section({ title, action, footnote, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      ) : null}
      {children}
      {footnote ? (
        <Text variant="footnote" color="secondaryInk" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

type GroupProps = SectionProps & {
  /** For content other than rows, which bring their own padding. */
  isPadded?: boolean;
};

/** A card of rows. */
export function Group({ isPadded = false, children, ...section }: GroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Section {...section}>
      <View style={styles.card}>
        <View style={isPadded ? styles.padded : styles.rows}>{children}</View>
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  // The button keeps its full target without making the heading taller.
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
  footnote: { paddingHorizontal: spacing.lg },
  card: { backgroundColor: colors.surface, borderRadius: radius.group, overflow: 'hidden' },
  // Every row draws a separator above itself; the first one's is pushed out of the card.
  rows: { marginTop: -1 },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
