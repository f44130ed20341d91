import {
  ATTACHMENT_MODES,
  formatAttachmentLocation,
  parseAttachmentLocation,
} from '@/services/vaultConfig/attachmentLocation';

test.each([
  ['/', 'root', ''],
  ['./', 'current', ''],
  ['./첨부', 'subdirectory', '첨부'],
  ['Media/Images/', 'directory', 'Media/Images'],
])('parses the attachment location %s', (location, mode, directoryPath) => {
  expect(parseAttachmentLocation(location)).toEqual({ mode, directoryPath });
});

test.each(ATTACHMENT_MODES)('keeps mode %s when no directory has been named', (mode) => {
  const location = formatAttachmentLocation({ mode, directoryPath: '' });

  expect(parseAttachmentLocation(location).mode).toBe(mode);
});
