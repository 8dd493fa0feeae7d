import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing, type Tone, tones } from '../theme/theme';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export type TimelineStep = { title: string; detail: string; icon: IconName; tone: Tone };

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ title, detail, icon, tone }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} role="listitem" accessible style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: colors[tones[tone].wash] }]}>
                <Icon name={icon} size={14} color={tones[tone].ink} />
              </View>
              {isLast ? null : <View style={styles.line} />}
            </View>
            <View style={[styles.text, !isLast && styles.spaced]}>
              <Text>{title}</Text>
              <Text variant="subhead" color="secondaryInk">
                {detail}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  dot: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  line: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.pressed },
  text: { flex: 1, gap: 2 },
  spaced: { paddingBottom: spacing.lg },
}));
