import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { Fonts } from '../fonts';

export function createNativeFonts(): Fonts {
  return {
    readBase64: fileName =>
      Platform.OS === 'android'
        ? fs.readFileAssets(`fonts/${fileName}`, 'base64')
        : fs.readFile(`${fs.MainBundlePath}/${fileName}`, 'base64'),
  };
}
