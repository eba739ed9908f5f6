import type { WebPageProps } from '../../ports/device';

import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { isWebAddress, upgradeToHttps } from './webAddresses';

/** The library opens any other origin in another app, without calling onShouldStartLoadWithRequest. */
const EVERY_ORIGIN = ['*'];

export function WebPage({ url, onProgress, onNavigate, onError }: WebPageProps) {
  return (
    <WebView
      source={{ uri: upgradeToHttps(url) }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={(request) => isWebAddress(request.url)}
      incognito
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // On Android a page's script would get the camera without asking, once Foreword has it.
      javaScriptEnabled={Platform.OS === 'ios'}
      mediaCapturePermissionGrantType="deny"
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(page) => isWebAddress(page.url) && onNavigate(page.url)}
      onError={(event) => {
        // Suppresses the library's own error page.
        event.preventDefault();
        onError();
      }}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
