import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { checkDocument, checkPhoto } from './pickRules';
import type { DocumentRequest, PickedDocument, PickedPhoto } from './types';

/** Null when the user backs out. */
export async function pickDocument(request: DocumentRequest): Promise<PickedDocument | null> {
  // Phones have no dependable MIME types for subtitles or fonts, so a filter would grey out good files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    checkDocument(asset.name, copy.size, request);
    return { name: asset.name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}

/** The system's picker needs no permission. Null when the user backs out. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // Together these turn HEIC, which Skia cannot read, into JPEG.
    quality: 0.92,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    checkPhoto(asset);
    return {
      uri: asset.uri,
      name: asset.fileName ?? copy.name,
      mimeType: copy.type,
      width: asset.width,
      height: asset.height,
      sizeBytes: copy.size,
      bytes: await copy.bytes(),
    };
  } finally {
    copy.delete();
  }
}
