import type { Ref } from 'react';

export interface WebViewHandle {
  /** Dispatches a `message` event with `data` on the page's `window`. */
  postMessage(data: string): void;
  /** Makes the web view the first responder, so that the page can raise the keyboard. */
  requestFocus(): void;
}

/** A transparent web view that fills its parent, shows `html` and refuses every navigation. */
export interface WebViewHostProps {
  ref: Ref<WebViewHandle>;
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(data: string): void;
  onProcessTerminated(): void;
}
