import { ScrollView, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Radio from 'lucide-react-native/icons/radio';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { version } from '../../../package.json';
import { THEME_CHOICES } from '../../preferences/store';
import { usePreference } from '../../preferences/usePreference';
import { strings } from '../../strings';
import { space } from '../../theme';
import { PageHeader } from '../../ui/headers';
import { Overline } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { EndOfPage, Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { SettingsGroup, SettingsRow } from '../../ui/settings';
import { RecordSection } from '../record/RecordSection';
import { MarketDataGroup } from './MarketDataGroup';
import { useChangePreferences } from './useChangePreferences';

const words = strings.settings;
const THEMES = THEME_CHOICES.map((value) => ({ value, label: words.themes[value] }));

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <PageHeader title={strings.common.settings} />
      <ScrollView>
        <Column inset gap="xl" style={styles.groups}>
          <RecordSection />
          <MarketDataGroup />
          <ThemeChoice />
          <SettingsGroup title={words.privacy}>
            <SettingsRow icon={ShieldCheck} {...words.neverSent} />
            <SettingsRow icon={ArrowUpFromLine} {...words.sentToServer} />
            <SettingsRow icon={Link} {...words.sentToCitations} />
          </SettingsGroup>
          <SettingsGroup title={words.about}>
            <SettingsRow icon={Info} {...words.disclaimer} />
            <SettingsRow icon={Radio} {...words.credit} />
            <SettingsRow icon={ScrollText} label={words.licences} onPress={() => navigation.navigate('Licences')} />
            <SettingsRow icon={BookOpen} label={words.version} value={version} />
          </SettingsGroup>
        </Column>
        <EndOfPage />
      </ScrollView>
    </Screen>
  );
}

function ThemeChoice() {
  const change = useChangePreferences();
  return (
    <Column gap="sm">
      <Overline title={words.theme} />
      <Segmented
        label={words.theme}
        options={THEMES}
        value={usePreference('theme')}
        onChange={(theme) => void change({ theme })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  groups: { paddingTop: space.md },
});
