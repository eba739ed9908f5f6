import type { WebPageProps } from '../../../packages/app/src/ports/device';

export function WebPage({ url, onProgress }: WebPageProps) {
  return (
    <iframe
      title={url}
      src={url}
      sandbox=""
      referrerPolicy="no-referrer"
      onLoad={() => onProgress(1)}
      style={{ flex: 1, border: 0 }}
    />
  );
}
