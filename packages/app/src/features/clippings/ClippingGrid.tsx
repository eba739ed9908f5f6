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
import { FieldError } from '../../ui/fields';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { openCamera } from './CameraSheet';
import { takeClipping } from './takeClipping';
import { useSettingsTrip } from './useSettingsTrip';

const TILES_PER_ROW = 4;

const words = strings.clippings;

interface ClippingGridProps {
  clippings: Pick<Clipping, 'id'>[];
  onView: (index: number) => void;
  saveDraft: () => Promise<unknown>;
  onAdd: (photo: CroppedPhoto) => Promise<unknown>;
}

/** Thumbnails, followed by the two ways to add another while there is room. */
export function ClippingGrid({ clippings, onView, saveDraft, onAdd }: ClippingGridProps) {
  const styles = useStyles();
  const { photoLibrary, cropper } = useServices();
  const [arePhotosDenied, setPhotosDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const openSettings = useSettingsTrip(() => setPhotosDenied(false));

  const [width, setWidth] = useState(0);
  const side = Math.max(size.touch, Math.floor((width + space.sm) / TILES_PER_ROW - space.sm));
  const square = { minWidth: side, minHeight: side };

  async function addClipping(source: PhotoSource) {
    setErrorMessage(undefined);
    try {
      const outcome = await takeClipping(source, { photoLibrary, cropper, openCamera, saveDraft });
      if (outcome === 'cancelled') return;
      setPhotosDenied(outcome === 'denied');
      if (outcome !== 'denied') await onAdd(outcome);
    } catch (error) {
      setErrorMessage(error instanceof DiskFull ? words.diskFull : words.unreadable);
    }
  }

  return (
    <>
      {/* Messages go above the grid, because the space below it can be off screen. */}
      {arePhotosDenied && (
        <Callout
          icon={ImageOff}
          {...words.photosDenied}
          action={{ label: words.openSettings, onPress: openSettings }}
        />
      )}
      <FieldError message={errorMessage} />
      <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {clippings.map(({ id }, index) => (
          <Touchable
            key={id}
            aria-label={words.numbered(index + 1)}
            onPress={() => onView(index)}
            style={[styles.tile, styles.thumbnail, square]}
          >
            <ClippingImage clippingId={id} size="thumbnail" style={StyleSheet.absoluteFill} />
          </Touchable>
        ))}
        {clippings.length < LIMITS.clippings && (
          <>
            <AddTile style={square} icon={Camera} label={words.camera} onPress={() => void addClipping('camera')} />
            <AddTile
              style={square}
              icon={Image}
              label={words.library}
              disabled={arePhotosDenied}
              onPress={() => void addClipping('library')}
            />
          </>
        )}
      </View>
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
