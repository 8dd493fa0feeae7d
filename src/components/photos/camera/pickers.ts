import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile } from '../../../utils/photos/photoFiles';

// The system's pickers need no permission. Each gives null when it is closed without a choice.

export async function choosePhoto(): Promise<string | null> {
  const { assets, errorCode } = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  if (errorCode) throw new Error('That photo could not be opened. Try again, or choose another.');
  return assets?.[0]?.uri ?? null;
}

export async function choosePdf(): Promise<PickedFile | null> {
  try {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false });
    return assets?.[0] ?? null;
  } catch (cause) {
    throw new Error('That PDF could not be opened. Try again, or choose another.', { cause });
  }
}
