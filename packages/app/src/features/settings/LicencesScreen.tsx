import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import notices from '../../../assets/licences/notices.json';
import { strings } from '../../strings';
import { space } from '../../theme';
import { PageHeader } from '../../ui/headers';
import { Icon } from '../../ui/Icon';
import { Column, Row, useSurfaces } from '../../ui/layout';
import { EndOfPage, Screen } from '../../ui/Screen';
import { present } from '../../ui/sheets/present';
import { Sheet } from '../../ui/sheets/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

type Work = (typeof notices.works)[number];

export function LicencesScreen() {
  return (
    <Screen>
      <PageHeader title={strings.settings.licences} />
      <FlashList
        data={notices.works}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <WorkRow work={item} />}
        ListHeaderComponent={
          <Text tone="secondary" style={styles.intro}>
            {strings.settings.licencesIntro(notices.works.length)}
          </Text>
        }
        ListFooterComponent={EndOfPage}
      />
    </Screen>
  );
}

function WorkRow({ work }: { work: Work }) {
  return (
    <Touchable onPress={() => void present(() => <LicenceSheet work={work} />)} style={useSurfaces().listRow}>
      <Row>
        <Column fill>
          <Text variant="bodyStrong" proportional>
            {work.name}
          </Text>
          <Text variant="caption" tone="muted" proportional>
            {work.licence}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} tone="muted" />
      </Row>
    </Touchable>
  );
}

function LicenceSheet({ work: { name, licence, paragraphs } }: { work: Work }) {
  const text = paragraphs.map((index) => notices.paragraphs[index]).join('\n\n');
  return (
    <Sheet title={name}>
      <Text variant="detail" tone="secondary" selectable proportional>
        {text || strings.settings.licenceWithoutText(licence)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
