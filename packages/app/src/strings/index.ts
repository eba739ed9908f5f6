import { charts } from './charts';
import { clippings } from './clippings';
import { common } from './common';
import { depth } from './depth';
import { device } from './device';
import { dossiers } from './dossiers';
import { editor } from './editor';
import { event } from './event';
import { lobby } from './lobby';
import { market } from './market';
import { programmes } from './programmes';
import { question } from './question';
import { reckoning } from './reckoning';
import { record } from './record';
import { settings } from './settings';
import { tape } from './tape';
import { vault } from './vault';

/** Every word that the app shows or speaks. */
export const strings = {
  common,
  device,
  market,
  lobby,
  programmes,
  vault,
  event,
  question,
  depth,
  tape,
  charts,
  editor,
  clippings,
  dossiers,
  reckoning,
  settings,
  record,
};
