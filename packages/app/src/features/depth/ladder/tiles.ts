import { range } from 'es-toolkit';

// One canvas for 99 rows would be about 10,000 pixels tall, which exceeds many phones' maximum texture size, and one
// per row would exceed a browser's 16 WebGL contexts. So the bars are drawn on a few tiles that follow the viewport.

const MAX_MOUNTED_TILES = 3;
/** Relative to the window, so that a tile always fits in a texture and the mounted tiles cover any viewport. */
const TILE_HEIGHT_RATIO = 0.6;
/** The minimum part of a tile that stays mounted above the viewport. */
const OVERSCAN_RATIO = 1 / 3;

interface TileLayout {
  tileHeight: number;
  tileCount: number;
}

/** A tile holds whole rows, so that its edges fall in the gaps between bars. */
export function getTileLayout(rowCount: number, rowHeight: number, windowHeight: number): TileLayout {
  const rowsPerTile = Math.max(1, Math.ceil((windowHeight * TILE_HEIGHT_RATIO) / rowHeight));
  return { tileHeight: rowsPerTile * rowHeight, tileCount: Math.ceil(rowCount / rowsPerTile) };
}

export function getFirstTileIndex({ tileHeight, tileCount }: TileLayout, visibleTop: number): number {
  'worklet';
  const index = Math.floor(visibleTop / tileHeight - OVERSCAN_RATIO);
  return Math.max(0, Math.min(index, tileCount - MAX_MOUNTED_TILES));
}

/**
 * Returns the tile index for each canvas slot. The slots form a ring buffer: a tile keeps its slot while it is
 * mounted, so scrolling redraws only the canvas that left the viewport and allocates no GPU surface.
 */
export const assignTileSlots = (firstIndex: number, tileCount: number): number[] =>
  range(firstIndex, firstIndex + Math.min(tileCount, MAX_MOUNTED_TILES)).sort(
    (a, b) => (a % MAX_MOUNTED_TILES) - (b % MAX_MOUNTED_TILES),
  );
