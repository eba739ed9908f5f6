import type { Glyph } from './Icon';

import { View } from 'react-native';

import { radius, space, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export type BadgeTone = 'secondary' | 'yes' | 'no' | 'you' | 'market';

export function Badge({ label, tone = 'secondary', icon }: { label: string; tone?: BadgeTone; icon?: Glyph }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon glyph={icon} size="sm" tone={tone} />}
      <Text variant="badge" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs + space.xxs,
    paddingVertical: space.xxs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
  secondary: { backgroundColor: colours.line },
  yes: { backgroundColor: colours.yesTint },
  no: { backgroundColor: colours.noTint },
  you: { backgroundColor: colours.youTint },
  market: { backgroundColor: colours.marketTint },
}));
