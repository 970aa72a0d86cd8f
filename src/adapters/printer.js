import { printToFileAsync } from "expo-print";

export const printer = {
  /** Resolves with the URI of a PDF in the cache. Sizes are in points. */
  async printToFile(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS reads this option; Android reads the document's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    });
    return uri;
  },
};
