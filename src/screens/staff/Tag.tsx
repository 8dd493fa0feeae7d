import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type Tone, tones } from '../../components/theme/theme';
import { useTheme } from '../../components/theme/useTheme';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';

export type TagProps = { label: string; tone: Tone; icon: IconName };

export function Tag({ label, tone, icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { ink, wash } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[wash] }]}>
      <Icon name={icon} size={13} color={ink} />
      <Text variant="footnote" color={ink} isBold style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function Tags({ tags }: { tags: TagProps[] }): ReactElement {
  return (
    <View style={styles.tags}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
