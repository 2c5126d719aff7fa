import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import Problem from '../../rules/problem.js';
import { LONGEST_SIDE, QUALITY } from '../../rules/records/photos.js';
import { afterSheets } from './presenting.js';

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: LONGEST_SIDE,
  maxHeight: LONGEST_SIDE,
  quality: QUALITY,
  assetRepresentationMode: 'compatible',
};

// iOS reports `permission` only with the patch in patches/.
const PROBLEMS = { permission: 'camera_denied', camera_unavailable: 'camera_unavailable' };

const sourcesOf = ({ errorCode, assets = [] }) => {
  if (errorCode) throw new Problem(PROBLEMS[errorCode] ?? 'photo_unreadable');
  return assets.map((asset) => async () => asset.uri);
};

/** Opens the camera. Gives a function per picture, none if cancelled, that yields it resized. */
export const takePhoto = async () => {
  if (Platform.OS === 'android') {
    const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
    if (answer !== PermissionsAndroid.RESULTS.GRANTED) throw new Problem('camera_denied');
  }
  return sourcesOf(
    await afterSheets(() => launchCamera({ ...OPTIONS, presentationStyle: 'fullScreen' })),
  );
};

/** Opens the system's photo picker, which needs no permission. */
export const choosePhotos = async () =>
  sourcesOf(await afterSheets(() => launchImageLibrary({ ...OPTIONS, selectionLimit: 10 })));
