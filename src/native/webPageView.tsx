import {WebView} from 'react-native-webview';
import {isHttpsUrl} from 'domain/httpsUrl';
import type {WebPageViewProps} from 'services/appServices';

export function NativeWebPageView({
  url,
  onProgress,
  onTitleChange,
  onError,
}: WebPageViewProps) {
  return (
    <WebView
      source={{uri: url}}
      incognito
      // A URL outside the whitelist would go to Linking.openURL without reaching the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => isHttpsUrl(request.url)}
      setSupportMultipleWindows={false}
      onLoadProgress={({nativeEvent}) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={({title}) => onTitleChange(title)}
      onError={onError}
    />
  );
}
