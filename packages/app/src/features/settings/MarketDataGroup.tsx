import { useEffect, useState } from 'react';
import { noop } from 'es-toolkit';
import Eraser from 'lucide-react-native/icons/eraser';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';

import { formatBytes } from '../../format/numbers';
import { REFRESH_MINUTES } from '../../preferences/store';
import { usePreference } from '../../preferences/usePreference';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { SettingsGroup, SettingsRow } from '../../ui/settings';
import { choose } from '../../ui/sheets/choose';
import { confirm } from '../../ui/sheets/confirm';
import { present } from '../../ui/sheets/present';
import { showToast } from '../../ui/Toast';
import { ServerSheet } from './ServerSheet';
import { useChangePreferences } from './useChangePreferences';

const words = strings.settings;
const INTERVALS = REFRESH_MINUTES.map((minutes) => ({ minutes, label: words.every(minutes) }));

export function MarketDataGroup() {
  return (
    <SettingsGroup title={words.marketData} note={words.refreshNote}>
      <IntervalRow />
      <ServerRow />
      <CacheRow />
    </SettingsGroup>
  );
}

function IntervalRow() {
  const change = useChangePreferences();
  const minutes = usePreference('refreshMinutes');
  const selected = INTERVALS.find((interval) => interval.minutes === minutes);

  async function pick() {
    const choice = await choose({ title: words.refresh, options: INTERVALS, selected });
    if (choice) await change({ refreshMinutes: choice.minutes });
  }
  return <SettingsRow icon={RefreshCw} label={words.refresh} value={selected?.label} onPress={() => void pick()} />;
}

function ServerRow() {
  const { defaultAddress } = useServices().marketServer;
  return (
    <SettingsRow
      icon={Server}
      label={words.server.title}
      detail={usePreference('serverAddress') ?? defaultAddress}
      onPress={() => void present((close) => <ServerSheet onDone={() => close()} />)}
    />
  );
}

function CacheRow() {
  const { market } = useServices();
  const [bytes, setBytes] = useState<number>();
  useEffect(() => void market.cacheSize().then(setBytes, noop), [market]);

  async function clear() {
    if (!(await confirm(words.confirmClear))) return;
    try {
      await market.clearCache();
      setBytes(await market.cacheSize());
      showToast(words.cleared);
    } catch {
      showToast(words.notCleared);
    }
  }

  const size = bytes ? formatBytes(bytes) : words.cacheEmpty;
  return (
    <SettingsRow
      icon={Eraser}
      label={words.clearCache}
      value={bytes === undefined ? undefined : size}
      onPress={() => void clear()}
    />
  );
}
