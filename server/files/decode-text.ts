/** A file's text, without its byte-order mark. Other encodings are refused, not garbled. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('The file is not UTF-8 text. Save it as UTF-8 ("CSV UTF-8" in Excel).');
  }
}
