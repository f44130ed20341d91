import { useEffect, useRef, useState } from 'react';

import { editorPageHtml } from '@/editor/generated/page';
import type { HostMessage, PageMessage } from '@/editor/messages';
import { useEditorAppearance } from '@/hooks/note/useEditorAppearance';
import { useLoadEmbed } from '@/hooks/note/useLoadEmbed';
import { useAppServices } from '@/hooks/useAppServices';
import type { WebViewHandle } from '@/platform/webView';
import { createDocument } from '@/services/notes/noteBuffer';

function postMessage(webView: WebViewHandle | null, message: HostMessage): void {
  webView?.postMessage(JSON.stringify(message));
}

/** Formats text that has no session, such as an earlier version, in a read-only editor page. */
export function MarkdownPreview({ fileText, notePath }: { fileText: string; notePath: string }) {
  const { WebViewHost } = useAppServices().platform;
  const appearance = useEditorAppearance();
  const loadEmbed = useLoadEmbed(notePath);
  const webViewRef = useRef<WebViewHandle>(null);
  const [page, setPage] = useState({ key: 0, isReady: false });

  useEffect(() => {
    if (!page.isReady) return;
    const text = createDocument(fileText).toString();
    postMessage(webViewRef.current, { type: 'setAppearance', appearance });
    postMessage(webViewRef.current, {
      type: 'load',
      documentId: 'preview',
      version: 0,
      text,
      isReadOnly: true,
    });
  }, [page, appearance, fileText]);

  async function handleMessage(data: string): Promise<void> {
    const message = JSON.parse(data) as PageMessage;
    if (message.type === 'ready') setPage(({ key }) => ({ key, isReady: true }));
    if (message.type === 'loadEmbed') {
      const webView = webViewRef.current;
      const content = await loadEmbed(message.link);
      postMessage(webView, { type: 'embedLoaded', requestId: message.requestId, content });
    }
  }

  return (
    <WebViewHost
      key={page.key}
      ref={webViewRef}
      html={editorPageHtml}
      onMessage={handleMessage}
      onProcessTerminated={() => setPage(({ key }) => ({ key: key + 1, isReady: false }))}
    />
  );
}
