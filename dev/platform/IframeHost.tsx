import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';

import type { WebViewHostProps } from '@/platform/webView';

// Inserted before the page's CSP, which applies only to what follows it.
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") }</script>';

export function IframeHost({ ref, html, onMessage, onProcessTerminated }: WebViewHostProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const hasLoadedRef = useRef(false);
  const bridgedHtml = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (data) => iframeRef.current?.contentWindow?.postMessage(data, '*'),
      requestFocus: () => iframeRef.current?.focus(),
    }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
  });
  useEffect(() => {
    const forwardMessage = (event: MessageEvent<string>) => handleMessage(event);
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, []);

  // On iOS a tap on a native control leaves the web view focused; a browser would blur the frame.
  useEffect(() => {
    function keepFrameFocused(event: MouseEvent) {
      const isTextInput =
        event.target instanceof Element && event.target.matches('input, textarea');
      if (document.activeElement === iframeRef.current && !isTextInput) event.preventDefault();
    }
    document.addEventListener('mousedown', keepFrameFocused, { capture: true });
    return () => document.removeEventListener('mousedown', keepFrameFocused, { capture: true });
  }, []);

  /** Reloading or navigating the frame acts as termination of the web view's process. */
  function handleLoad() {
    if (hasLoadedRef.current) onProcessTerminated();
    hasLoadedRef.current = true;
  }

  return (
    <iframe
      ref={iframeRef}
      title="Editor"
      srcDoc={bridgedHtml}
      onLoad={handleLoad}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
