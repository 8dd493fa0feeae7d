import { launchImageLibrary } from 'react-native-image-picker';

/** Opens the system's photo picker, which needs no permission. Null when it is closed without a choice. */
export async function choosePhoto(): Promise<string | null> {
  const { assets, errorCode } = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  if (errorCode) throw new Error('That photo could not be opened. Try again, or choose another.');
  return assets?.[0]?.uri ?? null;
}
