import type { Clipping } from '@foreword/domain/dossier';
import type { ComponentType } from 'react';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { ClippingImage } from '../../dossiers/ClippingImage';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space } from '../../theme';
import { IconButton } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Footer } from '../../ui/Screen';
import { confirm } from '../../ui/sheets/confirm';
import { Cover } from '../../ui/sheets/Sheet';

const words = strings.clippings;

type Picture = Pick<Clipping, 'id' | 'width' | 'height'>;

interface ClippingViewerProps {
  clippings: Picture[];
  startAt: number;
  Caption: ComponentType<{ index: number }>;
  onRemove: (id: string) => void;
}

/** Pinch or tap twice to zoom; swipe, or use the arrows, for the next. */
export function ClippingViewer({ clippings, startAt, Caption, onRemove }: ClippingViewerProps) {
  const { StickyView } = useServices().keyboard;
  const gallery = useRef<GalleryRefType>(null);
  const [stage, setStage] = useState<{ width: number; height: number }>();
  const [wanted, setWanted] = useState(startAt);
  const last = clippings.length - 1;
  const index = Math.min(wanted, last);
  const shown = clippings[index];
  if (!shown) return null;

  const remove = async () => {
    if (await confirm({ title: words.removeTitle, body: words.removeBody, action: words.remove })) onRemove(shown.id);
  };

  const controls = (
    <>
      {last > 0 && (
        <>
          <IconButton
            icon={ChevronLeft}
            label={words.previous}
            disabled={index === 0}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={words.next}
            disabled={index === last}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </>
      )}
      <IconButton icon={Trash} label={words.remove} onPress={() => void remove()} />
    </>
  );

  return (
    <Cover title={words.position(index + 1, clippings.length)} aside={controls}>
      <Column fill onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        {stage && (
          <Gallery
            // It keeps its own place, which a removal would leave past the end.
            key={clippings.length}
            ref={gallery}
            data={clippings}
            initialIndex={index}
            keyExtractor={({ id }) => id}
            windowSize={3}
            gap={space.lg}
            tapOnEdgeToItem={false}
            onIndexChange={setWanted}
            onTap={() => Keyboard.dismiss()}
            renderItem={({ id, width, height }, place) => (
              <ClippingImage
                clippingId={id}
                size="image"
                label={words.numbered(place + 1)}
                style={fitContainer(width / height, stage)}
              />
            )}
          />
        )}
      </Column>
      <StickyView>
        <Footer>
          <Caption key={shown.id} index={index} />
        </Footer>
      </StickyView>
    </Cover>
  );
}
