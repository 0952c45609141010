import {Platform} from 'react-native';

export const PLATFORMS = ['android', 'ios'];

export function setPlatform(platform, androidApiLevel = 34) {
  Platform.OS = platform;
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(platform === 'android' ? androidApiLevel : '18.0');
}
