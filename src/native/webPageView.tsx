import {WebView, type WebViewNavigation} from 'react-native-webview';
import {isHttpsUrl} from 'domain/httpsUrl';
import type {WebPageViewProps} from 'services/appServices';

export function NativeWebPageView({
  url,
  onProgress,
  onPageChange,
  onError,
}: WebPageViewProps) {
  function handleNavigation(navigation: WebViewNavigation) {
    // Android allows a navigation when onShouldStartLoadWithRequest takes over 250 ms to answer.
    if (navigation.url.startsWith('http:')) {
      onError();
    } else {
      onPageChange({url: navigation.url, title: navigation.title});
    }
  }

  return (
    <WebView
      source={{uri: url}}
      incognito
      // A URL outside the whitelist would go to Linking.openURL without reaching the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isHttpsUrl(request.url)}
      // A new window or a link preview would load its URL without the callback.
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      onLoadProgress={({nativeEvent}) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={handleNavigation}
      onError={onError}
      // The view goes blank when the system ends its process.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
