// Omits extensions that text formats share, such as .com and .scr. The server detects those
// programs by their content.
const EXECUTABLE_EXTENSIONS = new Set([
  ...['exe', 'dll', 'msi', 'msix', 'appx', 'bat', 'cmd', 'vbs', 'vbe', 'wsf', 'hta', 'lnk', 'pif'],
  ...['apk', 'ipa', 'jar', 'dmg', 'pkg', 'dylib', 'command', 'deb', 'rpm', 'appimage'],
]);

const EXECUTABLE_MIME_TYPES = new Set([
  'application/java-archive',
  'application/vnd.android.package-archive',
  'application/vnd.debian.binary-package',
  'application/vnd.microsoft.portable-executable',
  'application/x-apple-diskimage',
  'application/x-bat',
  'application/x-dosexec',
  'application/x-elf',
  'application/x-executable',
  'application/x-java-archive',
  'application/x-mach-binary',
  'application/x-ms-dos-executable',
  'application/x-ms-installer',
  'application/x-msdos-program',
  'application/x-msdownload',
  'application/x-msi',
  'application/x-pie-executable',
  'application/x-sharedlib',
  'text/vbscript',
]);

/** Returns the lower-case extension, or '' if there is none. */
export function getFileExtension(fileName: string): string {
  // Windows drops trailing dots and spaces when it saves a file.
  return /\.([^.\s]+)[.\s]*$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

/** Checks the extension and the declared type. Only the server also checks the content. */
export function isDeclaredExecutable(file: { fileName: string; mimeType: string }): boolean {
  return (
    EXECUTABLE_EXTENSIONS.has(getFileExtension(file.fileName)) ||
    EXECUTABLE_MIME_TYPES.has(file.mimeType.toLowerCase())
  );
}
