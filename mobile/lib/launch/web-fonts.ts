import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import cyrillicExtended from '@fontsource-variable/inter/files/inter-cyrillic-ext-wght-normal.woff2';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import greek from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import { Asset } from 'expo-asset';

/** A browser fetches a part only when a character needs it. Where ranges overlap, it tries the later one first. */
const INTER_PARTS = [
  [cyrillicExtended, 'U+460-52F, U+20B4'],
  [cyrillic, 'U+400-45F, U+490-491, U+2116'],
  [greek, 'U+370-3FF'],
  [latinExtended, 'U+100-2FF, U+1E00-1EFF, U+20A0-20C0'],
  [vietnamese, 'U+1A0-1B0, U+1EA0-1EF9, U+20AB'],
  [latin, 'U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212'],
] as const;

function addFont(family: string, file: number, descriptors: FontFaceDescriptors): void {
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, descriptors));
}

/** Text shows in the system's font until Inter arrives, so the first paint never waits for it. */
export function loadWebFonts(): void {
  for (const [file, unicodeRange] of INTER_PARTS) {
    addFont('Inter', file, { weight: '100 900', display: 'swap', unicodeRange });
  }
  const icons = MaterialIcons.getFontFamily();
  addFont(icons, MaterialIcons.font[icons] as number, { display: 'block' });
  for (const family of ['Inter', icons]) document.fonts.load(`1rem ${family}`).catch(() => undefined);
}
