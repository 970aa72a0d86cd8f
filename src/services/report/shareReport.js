import { printToFileAsync } from "expo-print";

import { REPORT_PAGE } from "#domain/report/renderStyles";
import { shareFile } from "#services/files/shareFile";

/** Prints `html` to a PDF named `fileName` in the cache, and shares it. */
export async function shareReport(fileSystem, { html, fileName }) {
  const { width, height, margin } = REPORT_PAGE;
  const printedFile = await printToFileAsync({
    html,
    width,
    height,
    // iOS reads this option; Android reads the document's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  const uri = fileSystem.getCacheUri("exports", fileName);
  // moveFile does not create the destination's directory.
  await fileSystem.createFile(uri);
  await fileSystem.moveFile(printedFile.uri, uri);
  await shareFile(uri, "application/pdf");
}
