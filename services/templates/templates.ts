import { sortEntries } from '@/services/browsing/sortEntries';
import type { Downloads } from '@/services/downloads/downloads';
import type { FileOperations } from '@/services/fileOperations/fileOperations';
import { decodeText } from '@/services/files/bytes';
import type { FileTree, VaultEntry } from '@/services/files/fileStore';
import {
  getBaseName,
  getNoteTitle,
  getParentPath,
  isHiddenPath,
  isNotePath,
} from '@/services/files/paths';
import type { VaultConfig } from '@/services/vaultConfig/vaultConfig';
import { normalizeSettingPath } from '@/services/vaultConfig/vaultSettings';

import { type DateContext, formatMomentDate, renderTemplate } from './renderTemplate';

interface TemplatesDependencies {
  files: FileTree;
  config: VaultConfig;
  operations: FileOperations;
  downloads: Pick<Downloads, 'fetchNote'>;
}

interface DailyNote {
  entry: VaultEntry;
  /** `templateMissing`: the note was created empty, because its template does not exist. */
  outcome: 'found' | 'created' | 'templateMissing';
}

export class TemplateEncodingError extends Error {
  constructor(templatePath: string) {
    super(`Template "${templatePath}" is not valid UTF-8`);
    this.name = 'TemplateEncodingError';
  }
}

/** Creates notes from the vault's templates, daily notes included. */
export class Templates {
  constructor(private readonly dependencies: TemplatesDependencies) {}

  /** The notes at any depth of the template directory. */
  async listTemplates(): Promise<{ directoryPath: string; templates: VaultEntry[] }> {
    const { files, config } = this.dependencies;
    const directoryPath = normalizeSettingPath((await config.getSettings()).templateDirectoryPath);
    const directory = await files.findEntry(directoryPath);
    const entries = directory ? await files.listDescendants(directory.path) : [];
    const notes = entries.filter((entry) => entry.kind === 'note' && !isHiddenPath(entry.path));
    return { directoryPath, templates: sortEntries(notes, 'name') };
  }

  async createFromTemplate(
    template: VaultEntry,
    directoryPath: string,
    typedName: string,
    dateContext: DateContext,
  ): Promise<VaultEntry> {
    const { config, operations, downloads } = this.dependencies;
    const notePath = await operations.resolveNewNotePath(directoryPath, typedName);
    const templateText = decodeText((await downloads.fetchNote(template.id)).bytes);
    if (templateText === null) throw new TemplateEncodingError(template.path);

    const settings = await config.getSettings();
    const text = renderTemplate(templateText, {
      ...dateContext,
      title: getNoteTitle(notePath),
      dateFormat: settings.templateDateFormat,
      timeFormat: settings.templateTimeFormat,
    });
    return operations.createNote(directoryPath, typedName, text);
  }

  /** Returns the daily note for `dateContext.now`, and creates it only when it does not exist. */
  async ensureDailyNote(dateContext: DateContext): Promise<DailyNote> {
    const { files, config, operations } = this.dependencies;
    const settings = await config.getSettings();
    const datePath = formatMomentDate(settings.dailyNoteFormat, dateContext);
    const notePath = `${normalizeSettingPath(`${settings.dailyNoteDirectoryPath}/${datePath}`)}.md`;
    const existingEntry = await files.findEntry(notePath);
    if (existingEntry?.kind === 'note') return { entry: existingEntry, outcome: 'found' };

    const directoryPath = getParentPath(notePath);
    const name = getBaseName(notePath);
    const templatePath = normalizeSettingPath(settings.dailyNoteTemplatePath);
    const template = await files.findEntry(
      isNotePath(templatePath) ? templatePath : `${templatePath}.md`,
    );
    if (template?.kind === 'note') {
      const entry = await this.createFromTemplate(template, directoryPath, name, dateContext);
      return { entry, outcome: 'created' };
    }
    const entry = await operations.createNote(directoryPath, name);
    return { entry, outcome: templatePath === '' ? 'created' : 'templateMissing' };
  }
}
