import type { Photo, Shutter } from '../../ports/photos';

import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Image from 'lucide-react-native/icons/image';

import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { radius, size, space, themedStyles } from '../../theme';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Footer } from '../../ui/Screen';
import { present } from '../../ui/sheets/present';
import { Cover } from '../../ui/sheets/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import { useSettingsTrip } from './useSettingsTrip';

const SHUTTER = { size: 68, ring: 3 };

const words = strings.clippings;

type Access = 'asking' | 'granted' | keyof typeof words.cameraTrouble;
type OnDone = (outcome: Photo | 'library') => void;

export const openCamera = () => present<Photo | 'library'>((close) => <CameraSheet onDone={close} />);

function CameraSheet({ onDone }: { onDone: OnDone }) {
  const styles = useStyles();
  const { camera } = useServices();
  const [access, setAccess] = useState<Access>('asking');
  const askAgain = () => setAccess('asking');
  const openSettings = useSettingsTrip(askAgain);

  useEffect(() => {
    if (access === 'asking') camera.requestAccess().then(setAccess, () => setAccess('failed'));
  }, [camera, access]);

  const remedies = {
    denied: { label: words.openSettings, onPress: openSettings },
    failed: { label: strings.common.tryAgain, onPress: askAgain },
    noCamera: undefined,
  };

  return (
    <Cover title={words.camera}>
      {access === 'asking' || access === 'granted' ? (
        <Capture isAllowed={access === 'granted'} onDone={onDone} onError={() => setAccess('failed')} />
      ) : (
        <>
          <ScrollView contentContainerStyle={styles.trouble}>
            <Notice icon={CameraOff} {...words.cameraTrouble[access]} action={remedies[access]} />
          </ScrollView>
          <Footer>
            <Button icon={Image} label={words.chooseFromLibrary} onPress={() => onDone('library')} />
          </Footer>
        </>
      )}
    </Cover>
  );
}

function Capture({ isAllowed, onDone, onError }: { isAllowed: boolean; onDone: OnDone; onError: () => void }) {
  const styles = useStyles();
  const { camera, haptics } = useServices();
  const shutter = useRef<Shutter>(null);
  const [isReady, setReady] = useState(false);

  function capture() {
    setReady(false);
    haptics.tick();
    shutter.current?.capture().then(onDone, () => {
      showToast(words.captureFailed);
      setReady(true);
    });
  }

  return (
    <>
      <Column fill style={styles.frame}>
        {isAllowed && <camera.Viewfinder shutter={shutter} onReady={() => setReady(true)} onError={onError} />}
      </Column>
      <Footer>
        <Text variant="caption" tone="muted" align="center">
          {words.framing}
        </Text>
        <Row spread>
          <IconButton icon={Image} tone="text" label={words.chooseFromLibrary} onPress={() => onDone('library')} />
          <Touchable aria-label={words.takePhoto} disabled={!isReady} onPress={capture} style={styles.shutter}>
            <View style={styles.release} />
          </Touchable>
          <View style={styles.counterweight} />
        </Row>
      </Footer>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  trouble: { flexGrow: 1 },
  frame: { overflow: 'hidden', backgroundColor: colours.raised },
  shutter: {
    width: SHUTTER.size,
    height: SHUTTER.size,
    padding: space.xs,
    borderWidth: SHUTTER.ring,
    borderColor: colours.text,
    borderRadius: radius.round,
  },
  release: { flex: 1, borderRadius: radius.round, backgroundColor: colours.primary },
  counterweight: { width: size.touch },
}));
