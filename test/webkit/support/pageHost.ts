import { editorColors } from '@/constants/editorColors';
import type { EditorAppearance } from '@/editor/messages';

export const APPEARANCE: EditorAppearance = {
  colorScheme: 'light',
  colors: editorColors.light,
  fontScale: 1,
  language: 'en',
  labels: {
    editor: 'Note text',
    placeholder: 'Start writing',
    properties: 'Properties',
    playFrom: 'Play from',
    embedLoading: 'Loading…',
    embedMissing: 'Not in this vault',
    embedOffline: 'Not available offline',
    embedFailed: 'Could not be shown',
  },
};

// `maxTouchPoints` makes CodeMirror take its iOS code paths.
const HOST_SCRIPT = `
  Object.defineProperty(navigator, 'maxTouchPoints', { value: 5 });
  window.pageMessages = [];
  window.ReactNativeWebView = { postMessage: (data) => pageMessages.push(JSON.parse(data)) };
  window.sendToPage = (message) =>
    dispatchEvent(new MessageEvent('message', { data: JSON.stringify(message) }));
  window.waitForFrame = () => new Promise(requestAnimationFrame);
  window.pageErrors = [];
  console.error = console.warn = (...values) => pageErrors.push(values.join(' '));
  addEventListener('error', (event) => pageErrors.push(event.message));
  addEventListener('unhandledrejection', (event) => pageErrors.push(String(event.reason)));
`;

/** Adds what react-native-webview provides to a page, and records its messages and errors. */
export function injectHost(html: string): string {
  return html.replace('</head>', `<script>${HOST_SCRIPT}</script></head>`);
}
