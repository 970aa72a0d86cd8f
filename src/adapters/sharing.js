import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

const UTIS_BY_MIME_TYPE = {
  "application/json": "public.json",
  "application/pdf": "com.adobe.pdf",
  "text/csv": "public.comma-separated-values-text",
  "text/plain": "public.plain-text",
};

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function shareFile(uri, mimeType) {
  await shareAsync(uri, { mimeType, UTI: UTIS_BY_MIME_TYPE[mimeType] });
}

/** Resolves when the viewer closes. Without a viewer, it shares the file. */
async function openAndroidViewer(uri, mimeType) {
  try {
    await startActivityAsync("android.intent.action.VIEW", {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (error) {
    // ActivityNotFoundException has no error code of its own.
    if (!error.message.includes("No Activity found")) {
      throw error;
    }
    await shareFile(uri, mimeType);
  }
}

/** Hands a file or a text to another app. */
export const sharing = {
  shareFile,

  /** iOS's share sheet offers viewers, but Android's only sends. */
  openFile(uri, mimeType) {
    return Platform.OS === "android"
      ? openAndroidViewer(uri, mimeType)
      : shareFile(uri, mimeType);
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
