const FILE_TYPES = [
  { extension: '.json', mimeType: 'application/json', UTI: 'public.json' },
  { extension: '.ics', mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
];

/** Returns the MIME type and Apple's type identifier for the extension of `fileName`. */
export function getFileType(fileName: string) {
  const fileType = FILE_TYPES.find(({ extension }) => fileName.endsWith(extension));
  if (!fileType) throw new Error(`FILE_TYPES has no extension that matches fileName "${fileName}"`);
  return { mimeType: fileType.mimeType, UTI: fileType.UTI };
}
