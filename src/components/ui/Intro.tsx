import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/theme';
import { Text } from './Text';

const APP_ICON = require('../../../assets/icon.png');

/** Opens a screen that has no header. */
export function Intro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.intro}>
      <Image aria-hidden source={APP_ICON} style={styles.icon} />
      <Text role="heading" aria-level={1} variant="largeTitle">
        {title}
      </Text>
      <Text color="secondaryInk">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingTop: spacing.lg },
  icon: { width: 56, height: 56, borderRadius: radius.group, marginBottom: spacing.sm },
});
