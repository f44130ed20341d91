import { useEffect, useEffectEvent } from 'react';

import type { PageMessage } from '@/editor/messages';
import type { EditorConnection } from '@/services/notes/editorConnection';

type MessageOfType<Type> = Extract<PageMessage, { type: Type }>;

export function usePageMessage<Type extends PageMessage['type']>(
  editor: EditorConnection,
  type: Type,
  handler: (message: MessageOfType<Type>) => void,
): void {
  const handleMessage = useEffectEvent(handler);
  useEffect(
    () =>
      editor.addMessageListener((message) => {
        if (message.type === type) handleMessage(message as MessageOfType<Type>);
      }),
    [editor, type],
  );
}
