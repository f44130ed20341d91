import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components/ui/PromptSheet';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { getFileErrorMessage } from '@/hooks/files/fileErrors';
import { useCreateNote } from '@/hooks/files/useCreateNote';
import { useOpenNote } from '@/hooks/navigation/useOpenNote';
import { useDeferredCall } from '@/hooks/useDeferredCall';
import type { VaultEntry } from '@/services/files/fileStore';
import { getNoteTitle } from '@/services/files/paths';

import { TemplateList } from './TemplateList';

interface TemplateSheetsProps extends SheetControlProps {
  directoryPath: string;
}

/** Asks for a template, then for the name that fills its `{{title}}`. */
export function TemplateSheets({ directoryPath, isVisible, onClose }: TemplateSheetsProps) {
  const { t } = useTranslation();
  const { createFromTemplate, validateNoteName } = useCreateNote();
  const openNote = useOpenNote();
  const { deferCall: deferOpenNote, runDeferredCall } = useDeferredCall(openNote);
  const [template, setTemplate] = useState<VaultEntry | null>(null);

  function selectTemplate(selectedTemplate: VaultEntry) {
    onClose();
    setTemplate(selectedTemplate);
  }

  async function createNote(name: string) {
    if (!template) return;
    const note = await createFromTemplate(template, directoryPath, name);
    deferOpenNote({ entryId: note.id, startEditing: true });
  }

  return (
    <>
      <Sheet
        isScrollable={false}
        isVisible={isVisible}
        title={t('files.templates.title')}
        onClose={onClose}
      >
        <TemplateList onSelect={selectTemplate} />
      </Sheet>
      <PromptSheet
        isVisible={template !== null}
        title={t('files.createMenu.note')}
        subtitle={t('files.templates.chosen', { name: getNoteTitle(template?.path ?? '') })}
        label={t('files.name.label')}
        confirmLabel={t('files.create')}
        validate={(name) => validateNoteName(directoryPath, name)}
        getErrorMessage={getFileErrorMessage}
        onSubmit={createNote}
        onDismissed={runDeferredCall}
        onClose={() => setTemplate(null)}
      />
    </>
  );
}
