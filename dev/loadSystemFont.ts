import cyrillicUrl from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import latinExtendedUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latinUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

/** The first name in the system font stack of React Native for Web, after Apple's own font. */
const SYSTEM_FONT_FAMILY = 'Segoe UI';

/** Makes Inter the system font wherever Apple's is absent. */
export async function loadSystemFont(): Promise<void> {
  const faces = [cyrillicUrl, latinExtendedUrl, latinUrl].map((url) =>
    new FontFace(SYSTEM_FONT_FAMILY, `url("${url}")`, { weight: '100 900' }).load(),
  );
  for (const face of await Promise.all(faces)) document.fonts.add(face);
}
