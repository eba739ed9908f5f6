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
  initialIndex: number;
  Caption: ComponentType<{ index: number }>;
  onRemove: (id: string) => void;
}

/** Pinch or tap twice to zoom; swipe, or use the arrows, for the next. */
export function ClippingViewer({ clippings, initialIndex, Caption, onRemove }: ClippingViewerProps) {
  const { StickyView } = useServices().keyboard;
  const gallery = useRef<GalleryRefType>(null);
  const [viewportSize, setViewportSize] = useState<{ width: number; height: number }>();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const lastIndex = clippings.length - 1;
  const index = Math.min(selectedIndex, lastIndex);
  const clipping = clippings[index];
  if (!clipping) return null;

  const confirmRemoval = async () => {
    if (await confirm({ title: words.removeTitle, body: words.removeBody, action: words.remove }))
      onRemove(clipping.id);
  };

  const controls = (
    <>
      {lastIndex > 0 && (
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
            disabled={index === lastIndex}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </>
      )}
      <IconButton icon={Trash} label={words.remove} onPress={() => void confirmRemoval()} />
    </>
  );

  return (
    <Cover title={words.position(index + 1, clippings.length)} aside={controls}>
      <Column fill onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}>
        {viewportSize && (
          <Gallery
            // Gallery keeps its own index, which a removal would leave out of range.
            key={clippings.length}
            ref={gallery}
            data={clippings}
            initialIndex={index}
            keyExtractor={({ id }) => id}
            windowSize={3}
            gap={space.lg}
            tapOnEdgeToItem={false}
            onIndexChange={setSelectedIndex}
            onTap={() => Keyboard.dismiss()}
            renderItem={({ id, width, height }, itemIndex) => (
              <ClippingImage
                clippingId={id}
                size="image"
                label={words.numbered(itemIndex + 1)}
                style={fitContainer(width / height, viewportSize)}
              />
            )}
          />
        )}
      </Column>
      <StickyView>
        <Footer>
          <Caption key={clipping.id} index={index} />
        </Footer>
      </StickyView>
    </Cover>
  );
}
