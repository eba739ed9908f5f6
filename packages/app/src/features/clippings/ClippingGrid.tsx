import type { Clipping } from '@foreword/domain/dossier';
import type { CroppedPhoto } from '../../ports/photos';
import type { Glyph } from '../../ui/Icon';
import type { TouchableProps } from '../../ui/Touchable';
import type { PhotoSource } from './takeClipping';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';

import { LIMITS } from '@foreword/domain/dossier';
import { ClippingImage } from '../../dossiers/ClippingImage';
import { DiskFull } from '../../ports/storage';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { radius, size, space, themedStyles } from '../../theme';
import { Callout } from '../../ui/Callout';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import { openCamera } from './CameraSheet';
import { takeClipping } from './takeClipping';
import { useSettingsTrip } from './useSettingsTrip';

const TILES_PER_ROW = 4;

const words = strings.clippings;

interface ClippingGridProps {
  clippings: Pick<Clipping, 'id'>[];
  onView: (index: number) => void;
  beforeLeaving: () => Promise<unknown>;
  onAdd: (photo: CroppedPhoto) => Promise<unknown>;
}

/** Thumbnails, followed by the two ways to add another while there is room. */
export function ClippingGrid({ clippings, onView, beforeLeaving, onAdd }: ClippingGridProps) {
  const styles = useStyles();
  const { photoLibrary, cropper } = useServices();
  const [arePhotosDenied, setPhotosDenied] = useState(false);
  const openSettings = useSettingsTrip(() => setPhotosDenied(false));

  const [width, setWidth] = useState(0);
  const side = Math.max(size.touch, Math.floor((width + space.sm) / TILES_PER_ROW - space.sm));
  const square = { minWidth: side, minHeight: side };

  async function add(source: PhotoSource) {
    try {
      const outcome = await takeClipping(source, { photoLibrary, cropper, openCamera, beforeLeaving });
      if (outcome === 'cancelled') return;
      setPhotosDenied(outcome === 'denied');
      if (outcome !== 'denied') await onAdd(outcome);
    } catch (error) {
      showToast(error instanceof DiskFull ? strings.dossiers.failures.diskFull : words.unreadable);
    }
  }

  return (
    <>
      <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {clippings.map(({ id }, index) => {
          const label = words.numbered(index + 1);
          return (
            <Touchable
              key={id}
              aria-label={label}
              onPress={() => onView(index)}
              style={[styles.tile, styles.thumbnail, square]}
            >
              <ClippingImage clippingId={id} size="thumbnail" label={label} style={StyleSheet.absoluteFill} />
            </Touchable>
          );
        })}
        {clippings.length < LIMITS.clippings && (
          <>
            <AddTile style={square} icon={Camera} label={words.camera} onPress={() => void add('camera')} />
            <AddTile
              style={square}
              icon={Image}
              label={words.library}
              disabled={arePhotosDenied}
              onPress={() => void add('library')}
            />
          </>
        )}
      </View>
      {arePhotosDenied && (
        <Callout
          icon={ImageOff}
          {...words.photosDenied}
          action={{ label: words.openSettings, onPress: openSettings }}
        />
      )}
    </>
  );
}

function AddTile({ icon, label, style, ...props }: TouchableProps & { icon: Glyph; label: string }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.tile, styles.add, style]} {...props}>
      <Icon glyph={icon} size="lg" />
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  tile: { borderWidth: size.hairline, borderRadius: radius.control },
  thumbnail: { overflow: 'hidden', borderColor: colours.line, backgroundColor: colours.raised },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderStyle: 'dashed',
    borderColor: colours.muted,
  },
}));
