// File systems allow 255 bytes, and Windows limits a whole path to 260 characters.
const MAX_STEM_BYTES = 90;

const FORBIDDEN_CHARACTER_PATTERN = /[<>:"/\\|?*\p{Cc}\p{Bidi_Control}]/gu;
// Windows drops trailing dots and spaces, and a leading dot hides a file elsewhere.
const EDGE_CHARACTER_PATTERN = /^[. ]|[. ]$/g;
const WINDOWS_DEVICE_PATTERN = /^(?=(con|prn|aux|nul|com\d|lpt\d) *(\.|$))/i;
const EXTENSION_PATTERN = /(\.tar)?\.\w{1,16}$/;

function truncateToBytes(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
  return text.slice(0, read);
}

/** Makes `name` one valid path segment on Windows, macOS and Linux. `suffix` precedes the extension. */
export function buildPortableName(name: string, suffix = ''): string {
  const safeName = name
    .normalize('NFC')
    .replace(FORBIDDEN_CHARACTER_PATTERN, '_')
    .replace(EDGE_CHARACTER_PATTERN, '_')
    .replace(WINDOWS_DEVICE_PATTERN, '_');
  const extension = safeName.match(EXTENSION_PATTERN)?.[0] ?? '';
  const stem = truncateToBytes(safeName.replace(EXTENSION_PATTERN, ''), MAX_STEM_BYTES);
  return `${stem.replace(EDGE_CHARACTER_PATTERN, '_')}${suffix}${extension}`;
}

/** Returns a function that gives portable names which differ even on a case-insensitive disk. */
export function createNameAllocator(): (name: string) => string {
  const usedNames = new Set<string>();
  const foldCase = (name: string): string => name.toLowerCase().toUpperCase();
  return (name) => {
    let uniqueName = buildPortableName(name);
    for (let copyNumber = 2; usedNames.has(foldCase(uniqueName)); copyNumber += 1) {
      uniqueName = buildPortableName(name, ` (${copyNumber})`);
    }
    usedNames.add(foldCase(uniqueName));
    return uniqueName;
  };
}
