/** A code point takes up to 4 bytes, and file systems allow 255 bytes per name. */
const MAX_STEM_LENGTH = 60;
// Illegal on Windows, where shared files often end up, or significant in a file URI.
const ILLEGAL_CHARACTERS = /[\\/:*?"<>|#%^`[\]{}\s\p{Cc}]+/gu;

/** Makes `fileName`, which ends in an extension, legal on every common file system. */
export function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf('.');
  const stem = fileName
    .slice(0, extensionIndex)
    .replace(ILLEGAL_CHARACTERS, ' ')
    .replace(/^[ .]+/, '');
  return [...stem].slice(0, MAX_STEM_LENGTH).join('').trim() + fileName.slice(extensionIndex);
}
