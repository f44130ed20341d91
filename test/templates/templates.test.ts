import { renderTemplate } from '@/services/templates/renderTemplate';
import { TemplateEncodingError } from '@/services/templates/templates';
import { createVaultDriver } from '@/test/support/createVaultDriver';

const DATE_CONTEXT = { now: new Date(2027, 0, 9, 14, 5).getTime(), language: 'en' };

describe('renderTemplate', () => {
  const context = { ...DATE_CONTEXT, title: 'Plan', dateFormat: 'YYYY-MM-DD', timeFormat: 'HH:mm' };

  test.each([
    ['# {{title}}\r\n{{date}} {{time}}', '# Plan\r\n2027-01-09 14:05'],
    ['{{DATE:dddd, MMMM Do}}', 'Saturday, January 9th'],
    ['{{time:HH:mm:ss}}', '14:05:00'],
    ['{{date:GGGG-[W]WW}} {{date:[Q]Q}}', '2027-W01 Q1'],
    ['{{unknown}} <% tp.date.now() %>', '{{unknown}} <% tp.date.now() %>'],
  ])('renders %j as %j', (text, expectedText) => {
    expect(renderTemplate(text, context)).toBe(expectedText);
  });

  test('names weekdays in the interface language', () => {
    expect(renderTemplate('{{date:M월 D일 dddd}}', { ...context, language: 'ko' })).toBe(
      '1월 9일 토요일',
    );
  });

  test('inserts the title as plain text', () => {
    expect(renderTemplate('{{title}}', { ...context, title: '$& {{date}}' })).toBe('$& {{date}}');
  });
});

describe('templates', () => {
  test('lists the notes at any depth of the configured directory', async () => {
    const vault = await createVaultDriver({
      '.obsidian/templates.json': '{"folder":"/forms/"}',
      'Forms/Work/b.md': '',
      'Forms/a.md': '',
      'Forms/c.base': '',
      'd.md': '',
    });

    const { templates } = await vault.templates.listTemplates();

    expect(templates.map(({ path }) => path)).toEqual(['Forms/a.md', 'Forms/Work/b.md']);
  });

  test('creates a note with the typed title and the configured date format', async () => {
    const vault = await createVaultDriver({
      '.obsidian/templates.json': '{"dateFormat":"D.M.YYYY"}',
      'Templates/Meeting.md': '{{title}} {{date}}',
    });
    const { templates } = await vault.templates.listTemplates();

    await vault.templates.createFromTemplate(templates[0], 'Work', ' Review.md', DATE_CONTEXT);

    expect(await vault.syncAndReadSource()).toMatchObject({ 'Work/Review.md': 'Review 9.1.2027' });
  });

  test('refuses a template that is not UTF-8', async () => {
    const { files, templates } = await createVaultDriver();
    const template = await files.createFile(
      'Templates/a.md',
      Uint8Array.of(0xc8, 0xb8, 0xc0, 0xc7),
    );

    await expect(templates.createFromTemplate(template, '', 'b', DATE_CONTEXT)).rejects.toThrow(
      TemplateEncodingError,
    );
  });
});

describe('daily notes', () => {
  test('creates the note in the configured directory from its template', async () => {
    const vault = await createVaultDriver({
      '.obsidian/daily-notes.json': '{"folder":"Daily","format":"YYYY/MM-DD","template":"T/Day"}',
      'T/Day.md': '# {{title}}',
    });

    await vault.templates.ensureDailyNote(DATE_CONTEXT);

    expect(await vault.syncAndReadSource()).toMatchObject({ 'Daily/2027/01-09.md': '# 01-09' });
  });

  test('returns an existing note unchanged', async () => {
    const vault = await createVaultDriver({ '2027-01-09.md': '회의' });

    const { outcome } = await vault.templates.ensureDailyNote(DATE_CONTEXT);

    expect(outcome).toBe('found');
    expect(await vault.syncAndReadSource()).toEqual({ '2027-01-09.md': '회의' });
  });

  test('keeps a note that another device created since the last sync', async () => {
    const vault = await createVaultDriver({ 'Day.md': 'template' });
    await vault.config.updateSettings({ dailyNoteTemplatePath: 'Day.md' });
    vault.source.setText('2027-01-09.md', '회의');

    await vault.templates.ensureDailyNote(DATE_CONTEXT);

    expect(await vault.syncAndReadSource()).toMatchObject({ '2027-01-09.md': '회의' });
  });

  test('creates an empty note and reports templateMissing when the template is missing', async () => {
    const vault = await createVaultDriver({ '.obsidian/daily-notes.json': '{"template":"Gone"}' });

    expect(await vault.templates.ensureDailyNote(DATE_CONTEXT)).toMatchObject({
      entry: { path: '2027-01-09.md', sizeBytes: 0 },
      outcome: 'templateMissing',
    });
  });

  test('refuses a format that produces an invalid name', async () => {
    const vault = await createVaultDriver({ '.obsidian/daily-notes.json': '{"format":"HH:mm"}' });

    await expect(vault.templates.ensureDailyNote(DATE_CONTEXT)).rejects.toMatchObject({
      code: 'forbiddenCharacter',
    });
  });
});
