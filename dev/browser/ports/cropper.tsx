import 'react-image-crop/dist/ReactCrop.css';
import './cropper.css';

import type { PercentCrop } from 'react-image-crop';
import type { Cropper } from '../../../packages/app/src/ports/photos';

import { useState } from 'react';
import { ReactCrop } from 'react-image-crop';

import { CLIPPING_LONG_EDGE, JPEG_QUALITY, THUMBNAIL_LONG_EDGE } from '../../../packages/app/src/ports/photos';
import { Button } from '../../../packages/app/src/ui/Button';
import { Footer } from '../../../packages/app/src/ui/Screen';
import { present } from '../../../packages/app/src/ui/sheets/present';
import { Cover } from '../../../packages/app/src/ui/sheets/Sheet';
import { writeScratch } from './files';

const WHOLE: PercentCrop = { unit: '%', x: 0, y: 0, width: 100, height: 100 };

function CropPage({ uri, onDone }: { uri: string; onDone: (crop: PercentCrop) => void }) {
  const [crop, setCrop] = useState(WHOLE);
  return (
    <Cover title="Crop">
      <div style={{ flex: 1, display: 'grid', placeItems: 'center', margin: 16, containerType: 'size' }}>
        <ReactCrop
          crop={crop}
          onChange={(_pixels, percent) => setCrop(percent)}
          keepSelection
          ruleOfThirds
          minWidth={24}
          minHeight={24}
          style={{ maxHeight: '100cqh' }}
        >
          <img src={uri} alt="The photo to crop" />
        </ReactCrop>
      </div>
      <Footer>
        <Button label="Use clipping" onPress={() => onDone(crop)} />
      </Footer>
    </Cover>
  );
}

async function encode(image: HTMLImageElement, crop: PercentCrop, longEdge: number) {
  const [across, down] = [image.naturalWidth / 100, image.naturalHeight / 100];
  const area = [crop.x * across, crop.y * down, crop.width * across, crop.height * down] as const;
  const scale = Math.min(1, longEdge / Math.max(area[2], area[3]));
  const [width, height] = [Math.max(1, Math.round(area[2] * scale)), Math.max(1, Math.round(area[3] * scale))];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG would turn a transparent background black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, ...area, 0, 0, width, height);
  const file = await writeScratch(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
  return { file, width, height };
}

export const cropper: Cropper = {
  async crop({ uri }) {
    try {
      const photo = Object.assign(new Image(), { src: uri });
      await photo.decode();
      const crop = await present<PercentCrop>((close) => <CropPage uri={uri} onDone={close} />);
      if (!crop) return 'cancelled';
      const { file: image, width, height } = await encode(photo, crop, CLIPPING_LONG_EDGE);
      const { file: thumbnail } = await encode(photo, crop, THUMBNAIL_LONG_EDGE);
      return { image, thumbnail, width, height };
    } finally {
      URL.revokeObjectURL(uri);
    }
  },
};
