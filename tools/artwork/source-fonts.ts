import { join } from 'node:path';

export const CHARIS = join('node_modules', '@expo-google-fonts', 'charis-sil');
export const SHIPPORI = join('node_modules', '@expo-google-fonts', 'shippori-mincho');

export const SOURCE_FONTS = {
  regular: join(CHARIS, '400Regular', 'CharisSIL_400Regular.ttf'),
  bold: join(CHARIS, '700Bold', 'CharisSIL_700Bold.ttf'),
  italic: join(CHARIS, '400Regular_Italic', 'CharisSIL_400Regular_Italic.ttf'),
  japanese: join(SHIPPORI, '600SemiBold', 'ShipporiMincho_600SemiBold.ttf'),
};
