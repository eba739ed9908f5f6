import type { PropsWithChildren } from 'react';
import type { TextProps } from './Text';

import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';

import { strings } from '../strings';
import { size, space } from '../theme';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';

/** The top of a tab. Children stand beside the Settings button. */
export function TabHeader({ title, subtitle, children }: PropsWithChildren<{ title: string; subtitle: string }>) {
  const navigation = useNavigation();
  return (
    <Row gap="none" style={styles.tab}>
      <Column fill>
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          adjustsFontSizeToFit
          // Without a minimum, iOS shrinks text with a fixed line height to 4 points if its frame rounds down.
          minimumFontScale={0.7}
        >
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </Column>
      {children}
      <IconButton icon={Settings} label={strings.common.settings} onPress={() => navigation.navigate('Settings')} />
    </Row>
  );
}

interface PageHeaderProps {
  title: string;
  titleProps?: Pick<TextProps, 'ref' | 'onLayout'>;
  /** Shows a cross that calls this, in place of the Back arrow. */
  onClose?: () => void;
}

/** The top of any other page. Children stand at the right. */
export function PageHeader({ title, titleProps, onClose, children }: PropsWithChildren<PageHeaderProps>) {
  const navigation = useNavigation();
  return (
    <Row gap="none" style={styles.page}>
      {onClose ? (
        <IconButton icon={X} tone="text" label={strings.common.close} onPress={onClose} />
      ) : (
        <IconButton icon={ChevronLeft} tone="text" label={strings.common.back} onPress={() => navigation.goBack()} />
      )}
      <Text role="heading" variant="heading" numberOfLines={1} fill style={styles.title} {...titleProps}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { paddingTop: space.sm, paddingBottom: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  page: { minHeight: size.touch, paddingRight: space.xs },
  title: { paddingRight: space.md },
});
