import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

// A thumbnail has room for the icon alone.
const NARROWEST_WITH_TEXT = 120;

type PhotoPlaceholderProps = { label: string; message: string; icon?: IconName; onRetry?: () => void };

/** Covers its parent, and says why there is no photo in it. */
export function PhotoPlaceholder({ label, message, icon = 'image', onRetry }: PhotoPlaceholderProps): ReactElement {
  const styles = useStyles();
  const [hasRoom, setHasRoom] = useState(false);
  return (
    <View
      onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.width >= NARROWEST_WITH_TEXT)}
      style={styles.cover}
    >
      <View accessible role="img" aria-label={`${label}: ${message}`} style={styles.note}>
        <Icon name={icon} size={24} color="secondaryInk" />
        {hasRoom ? (
          <Text variant="footnote" color="secondaryInk" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {hasRoom && onRetry ? (
        <Button label="Try again" accessibilityLabel={`Try again to load ${label}`} variant="plain" onPress={onRetry} />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.pressed,
  },
  note: { alignItems: 'center', gap: spacing.sm },
}));
