import { showToast } from '@/hooks/toast';
import { i18n } from '@/i18n/i18n';
import { InvalidNameError } from '@/services/fileOperations/entryNames';
import { PathCollisionError } from '@/services/files/fileStore';
import { SourceError } from '@/services/sources/sourceError';
import { TemplateEncodingError } from '@/services/templates/templates';

export function getFileErrorMessage(error: unknown): string {
  if (error instanceof InvalidNameError) return i18n.t(`files.name.${error.code}`);
  if (error instanceof PathCollisionError) return i18n.t('files.name.collision');
  if (error instanceof TemplateEncodingError) return i18n.t('files.templates.notUtf8');
  // Reading a template is the only file operation that can need the source.
  if (error instanceof SourceError) return i18n.t('files.templates.unavailable');
  return i18n.t('common.actionFailed');
}

export function showFileErrorToast(error: unknown): void {
  showToast({ message: getFileErrorMessage(error), tone: 'error' });
}

/** The inline message for a rejected `nameCheck`, or null when it resolves. */
export function getValidationMessage(nameCheck: Promise<unknown>): Promise<string | null> {
  return nameCheck.then(() => null, getFileErrorMessage);
}
