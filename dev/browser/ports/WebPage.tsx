import type { WebPageProps } from '../../../packages/app/src/ports/device';

import { useEffect, useEffectEvent, useState } from 'react';
import Info from 'lucide-react-native/icons/info';

import { TextButton } from '../../../packages/app/src/ui/Button';
import { Banner } from '../../../packages/app/src/ui/Notice';

export function WebPage({ url, onProgress, onError }: WebPageProps) {
  const [hasAnswered, setAnswered] = useState(false);
  const fail = useEffectEvent(onError);
  const proceed = useEffectEvent(() => {
    onProgress(0.5);
    setAnswered(true);
  });

  // A frame reports a failed load as a load, so the host is asked first.
  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    fetch(url, { method: 'HEAD', mode: 'no-cors', credentials: 'omit', referrerPolicy: 'no-referrer', signal }).then(
      () => proceed(),
      () => signal.aborted || fail(),
    );
    return () => leaving.abort();
  }, [url]);

  if (!hasAnswered) return null;
  return (
    <>
      <iframe
        title={url}
        src={url}
        sandbox=""
        referrerPolicy="no-referrer"
        onLoad={() => onProgress(1)}
        style={{ flex: 1, border: 0, background: 'white', colorScheme: 'light' }}
      />
      <Banner icon={Info} message="Many sites refuse to appear in this preview. A phone shows them.">
        <TextButton tone="text" label="Open in a tab" onPress={() => window.open(url, '_blank', 'noreferrer')} />
      </Banner>
    </>
  );
}
