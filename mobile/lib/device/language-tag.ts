/** A device may name its language in a way that `Intl` refuses, such as `C` or `en-US@posix`. It then gets English. */
export function usableLanguageTag(tag: string): string {
  try {
    Intl.getCanonicalLocales(tag);
    return tag;
  } catch {
    return 'en';
  }
}
