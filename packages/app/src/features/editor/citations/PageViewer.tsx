import { useState } from 'react';
import { View } from 'react-native';
import Unplug from 'lucide-react-native/icons/unplug';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../../services/context';
import { strings } from '../../../strings';
import { space, themedStyles } from '../../../theme';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { present } from '../../../ui/sheets/present';
import { Cover } from '../../../ui/sheets/Sheet';
import { getHostName } from './citation';

/** Shows that loading has begun, before the page reports anything. */
const FIRST_PROGRESS = 0.1;

const words = strings.editor.page;

export const openPage = (url: string) => present(() => <PageViewer url={url} />);

function PageViewer({ url }: { url: string }) {
  const styles = useStyles();
  const { Page } = useServices().inAppBrowser;
  const { bottom } = useSafeAreaInsets();
  const [address, setAddress] = useState(url);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setFailed] = useState(false);
  const percent = Math.round(Math.max(progress, FIRST_PROGRESS) * 100);

  function retry() {
    setAddress(url);
    setProgress(0);
    setFailed(false);
  }

  return (
    <Cover title={getHostName(address)}>
      {hasFailed ? (
        <Notice
          icon={Unplug}
          title={words.failed}
          body={address.startsWith('http:') ? words.insecureBody : words.failedBody}
          action={{ label: strings.common.tryAgain, onPress: retry }}
        />
      ) : (
        <Column fill style={{ paddingBottom: bottom }}>
          <View style={styles.track}>
            {percent < 100 && (
              <View
                accessible
                role="progressbar"
                aria-label={words.loading}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                style={[styles.progress, { width: `${percent}%` }]}
              />
            )}
          </View>
          <Page url={url} onProgress={setProgress} onNavigate={setAddress} onError={() => setFailed(true)} />
        </Column>
      )}
    </Cover>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { height: space.xxs, backgroundColor: colours.line },
  progress: { height: '100%', backgroundColor: colours.you },
}));
