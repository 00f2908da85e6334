import { getLocales } from 'expo-localization';

/** The device's language and region as a BCP 47 tag. It decides how numbers are typed and shown. */
export const locale = getLocales()[0].languageTag;
