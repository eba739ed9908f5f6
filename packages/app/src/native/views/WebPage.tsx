import type { WebPageProps } from '../../ports/device';

import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

/** Whatever is not on the list is handed to another app without our being asked. */
const EVERY_ORIGIN = ['*'];

const isWebPage = ({ url }: { url: string }) => /^https?:\/\//i.test(url);

export function WebPage({ url, onProgress, onNavigate, onError }: WebPageProps) {
  return (
    <WebView
      // A release refuses plain http, and most pages cited that way also answer on https.
      source={{ uri: url.replace(/^http:/i, 'https:') }}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isWebPage}
      incognito
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // On Android a page's script would get the camera without asking, once Foreword has it.
      javaScriptEnabled={Platform.OS === 'ios'}
      mediaCapturePermissionGrantType="deny"
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(page) => isWebPage(page) && onNavigate(page.url)}
      onError={(event) => {
        // Holds back the library's own error page.
        event.preventDefault();
        onError();
      }}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
