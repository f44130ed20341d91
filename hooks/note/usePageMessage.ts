import { useEffect, useEffectEvent } from 'react';

import type { PageMessage, PageMessageOfType } from '@/editor/messages';
import type { EditorConnection } from '@/services/notes/editorConnection';

export function usePageMessage<Type extends PageMessage['type']>(
  editor: EditorConnection,
  type: Type,
  handler: (message: PageMessageOfType<Type>) => void,
): void {
  const handleMessage = useEffectEvent(handler);
  useEffect(
    () =>
      editor.addMessageListener((message) => {
        if (message.type === type) handleMessage(message as PageMessageOfType<Type>);
      }),
    [editor, type],
  );
}
