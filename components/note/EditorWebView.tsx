import { useEffect } from 'react';
import { useStore } from 'zustand';

import { editorPageHtml } from '@/editor/generated/page';
import { useAppServices } from '@/hooks/useAppServices';
import type { EditorConnection } from '@/services/notes/editorConnection';

/** Shows the editor page, and replaces it when iOS has ended its process. */
export function EditorWebView({
  editor,
  isActive,
}: {
  editor: EditorConnection;
  isActive: boolean;
}) {
  const { WebViewHost, lifecycle } = useAppServices().platform;
  const { attachWebView, receiveData, restartPage } = editor;
  const pageKey = useStore(editor.store, (state) => state.pageKey);

  // After an unmount the connection must wait for a new page.
  useEffect(() => () => editor.restartPage(), [editor]);

  useEffect(() => {
    if (!isActive) return editor.postMessage({ type: 'blur' });
    editor.checkPage();
    return lifecycle.addListener((state) => {
      if (state === 'foreground') editor.checkPage();
    });
  }, [editor, lifecycle, isActive]);

  return (
    <WebViewHost
      key={pageKey}
      ref={attachWebView}
      html={editorPageHtml}
      onMessage={receiveData}
      onProcessTerminated={restartPage}
    />
  );
}
