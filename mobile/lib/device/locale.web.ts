import { usableLanguageTag } from './language-tag';

export const locale = usableLanguageTag(navigator.language);
