import type { LeftOut } from '@foreword/domain/reckoning';

import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import SearchX from 'lucide-react-native/icons/search-x';

import { strings } from '../../strings';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { LeftOutLine } from './LeftOutLine';

const words = strings.reckoning;

interface EmptyReckoningProps {
  leftOut: LeftOut;
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function EmptyReckoning({ leftOut, isFiltered, onClearFilters }: EmptyReckoningProps) {
  const navigation = useNavigation();
  const hasUnscorable = leftOut.void.length + leftOut.afterClose.length > 0;
  const clearFilters = { label: words.filters.clear, onPress: onClearFilters };
  const browse = { label: strings.dossiers.browse, onPress: () => navigation.navigate('Tabs', { screen: 'Lobby' }) };
  return (
    <>
      {isFiltered ? (
        <Notice icon={SearchX} {...words.empty.filtered} action={clearFilters} />
      ) : (
        <Notice icon={Scale} {...words.empty[hasUnscorable ? 'unscored' : 'unsettled']} action={browse} />
      )}
      {(hasUnscorable || leftOut.open.length > 0) && (
        <Column style={styles.footer}>
          <LeftOutLine leftOut={leftOut} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center' } });
