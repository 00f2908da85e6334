/** Phones allow 255 bytes, and this leaves room for the extension. */
const LONGEST_STEM_BYTES = 240;

/** A name that both phones can store, and that Android can put in an address, where brackets are refused too. */
export function safeFileName(name: string): string {
  const plain = name.replace(/^\.|[^\w .,()+&@=!'\u00a1-\uffff-]/g, '_');
  const extension = /\.\w{1,10}$/.exec(plain)?.[0] ?? '';
  const stem = Array.from(plain.slice(0, plain.length - extension.length)).slice(0, LONGEST_STEM_BYTES);
  while (new TextEncoder().encode(stem.join('')).length > LONGEST_STEM_BYTES) stem.pop();
  return (stem.join('') || 'file') + extension;
}
