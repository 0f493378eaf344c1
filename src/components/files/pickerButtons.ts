export const PICKER_BUTTONS = [
  { source: 'files', icon: 'paperclip', labelKey: 'addFile' },
  { source: 'photos', icon: 'image-outline', labelKey: 'addPhoto' },
] as const;
