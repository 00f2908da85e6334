/** The release that this code belongs to. The app names it in every call. */
export const APP_VERSION = '0.2.0';

export const APP_VERSION_HEADER = 'X-App-Version';
