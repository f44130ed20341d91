import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewHostProps } from '../webView';

// The library passes a URL outside this list to Linking.openURL before any filter runs.
const ALL_ORIGINS = ['*'];

export function WebViewHost({ ref, html, onMessage, onProcessTerminated }: WebViewHostProps) {
  const webViewRef = useRef<WebView<object>>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (data) => webViewRef.current?.postMessage(data),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onProcessTerminated}
      hideKeyboardAccessoryView
      // The parent shrinks above the keyboard. WKWebView would add its own inset of the same height.
      removeIosKeyboardObserver
      keyboardDisplayRequiresUserAction={false}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      contentMode="mobile"
      decelerationRate="normal"
      dataDetectorTypes="none"
      allowsLinkPreview={false}
      fraudulentWebsiteWarningEnabled={false}
      incognito
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: 'transparent' },
});
