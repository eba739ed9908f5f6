import type { Dice } from '../../market/dice';
import type { Cutting } from './build';

import { range } from 'es-toolkit';

import { JPEG_QUALITY } from '../../../packages/app/src/ports/photos';
import { fonts } from '../../../packages/app/src/theme/tokens';
import { createDice } from '../../market/dice';

type Pen = OffscreenCanvasRenderingContext2D;

// Sketches are drawn on a square of 100 units.
const HEADLINE = `6px ${fonts.serifMedium}`;
const INK = '#26241f';
const FAINT_INK = '#26241f22';

function rule(pen: Pen) {
  pen.fillStyle = FAINT_INK;
  for (const y of range(30, 90, 15)) pen.fillRect(8, y, 84, 0.3);
  pen.fillStyle = INK;
  pen.fillRect(8, 90, 84, 0.5);
}

const SKETCHES: Record<Cutting['sketch'], { paper: string; draw: (pen: Pen, dice: Dice) => void }> = {
  column: {
    paper: '#ebe3d1',
    draw(pen, dice) {
      pen.fillStyle = '#7d7666';
      for (const left of [8, 52]) {
        for (const y of range(25, 92, 4)) {
          const right = left + (dice.chance(0.18) ? dice.between(12, 30) : 40);
          for (let x = left; x < right; x += 1.2) {
            const word = Math.min(dice.between(2.5, 9), right - x);
            pen.fillRect(x, y, word, 1.5);
            x += word;
          }
        }
      }
    },
  },
  line: {
    paper: '#e2e5e9',
    draw(pen, dice) {
      rule(pen);
      for (const step of range(15)) pen.lineTo(8 + step * 6, 34 + step * 3 + dice.normal() * 3.5);
      Object.assign(pen, { strokeStyle: '#b5382c', lineWidth: 1.6, lineJoin: 'round', lineCap: 'round' }).stroke();
    },
  },
  bars: {
    paper: '#f3e4d7',
    draw(pen, dice) {
      rule(pen);
      pen.fillStyle = '#2f6584';
      for (const bar of range(6)) pen.fillRect(10 + bar * 14, 90, 10, -(18 + bar * 8 + dice.between(-3, 3)));
    },
  },
};

/** Draws a cutting from a newspaper as a square JPEG, with its caption for a headline. */
export async function drawCutting({ sketch, caption }: Cutting, pixels: number): Promise<Blob> {
  await document.fonts.load(HEADLINE);
  const canvas = new OffscreenCanvas(pixels, pixels);
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  pen.scale(pixels / 100, pixels / 100);

  pen.fillStyle = SKETCHES[sketch].paper;
  pen.fillRect(0, 0, 100, 100);
  pen.fillStyle = INK;
  pen.font = HEADLINE;
  pen.fillText(caption, 8, 15, 84);
  pen.fillRect(8, 19, 84, 0.5);
  SKETCHES[sketch].draw(pen, createDice(caption));

  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
