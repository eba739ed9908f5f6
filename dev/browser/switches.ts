import { map } from 'nanostores';

/** What the panel can do to the pretend phone. */
export interface Switches {
  isOffline: boolean;
  isCameraDenied: boolean;
  arePhotosDenied: boolean;
  isDiskFull: boolean;
}

const KEY = 'switches';

export const $switches = map<Switches>({
  isOffline: false,
  isCameraDenied: false,
  arePhotosDenied: false,
  isDiskFull: false,
  // A reload stands for a restart, which leaves airplane mode as it was.
  ...(JSON.parse(sessionStorage.getItem(KEY) ?? '{}') as Partial<Switches>),
});

$switches.listen((switches) => sessionStorage.setItem(KEY, JSON.stringify(switches)));
