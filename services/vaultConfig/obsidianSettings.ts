import { z } from 'zod';

import type { VaultSettings } from './vaultSettings';

/** An invalid value is dropped without invalidating the other keys of its file. */
function ignoreInvalid<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

const textSchema = ignoreInvalid(z.string().trim().min(1));
const booleanSchema = ignoreInvalid(z.boolean());

const appSchema = z
  .object({
    attachmentFolderPath: textSchema,
    newFileLocation: ignoreInvalid(z.enum(['root', 'current', 'folder'])),
    newFileFolderPath: textSchema,
    newLinkFormat: ignoreInvalid(z.enum(['shortest', 'relative', 'absolute'])),
    useMarkdownLinks: booleanSchema,
    userIgnoreFilters: ignoreInvalid(z.array(z.string())),
    useTab: booleanSchema,
    tabSize: ignoreInvalid(z.int().min(1).max(8)),
  })
  .transform((file): Partial<VaultSettings> => ({
    attachmentLocation: file.attachmentFolderPath,
    newNoteLocation: file.newFileLocation === 'folder' ? 'directory' : file.newFileLocation,
    newNoteDirectoryPath: file.newFileFolderPath,
    linkFormat: file.newLinkFormat,
    usesMarkdownLinks: file.useMarkdownLinks,
    excludedPathPrefixes: file.userIgnoreFilters,
    indentsWithTab: file.useTab,
    tabSize: file.tabSize,
  }));

const dailyNotesSchema = z
  .object({ folder: textSchema, format: textSchema, template: textSchema })
  .transform((file): Partial<VaultSettings> => ({
    dailyNoteDirectoryPath: file.folder,
    dailyNoteFormat: file.format,
    dailyNoteTemplatePath: file.template,
  }));

const templatesSchema = z
  .object({ folder: textSchema, dateFormat: textSchema, timeFormat: textSchema })
  .transform((file): Partial<VaultSettings> => ({
    templateDirectoryPath: file.folder,
    templateDateFormat: file.dateFormat,
    templateTimeFormat: file.timeFormat,
  }));

/** Each schema outputs `undefined` for a setting that its file does not define. */
export const OBSIDIAN_SETTINGS_FILES: {
  path: string;
  schema: z.ZodType<Partial<VaultSettings>>;
}[] = [
  { path: '.obsidian/app.json', schema: appSchema },
  { path: '.obsidian/daily-notes.json', schema: dailyNotesSchema },
  { path: '.obsidian/templates.json', schema: templatesSchema },
];
