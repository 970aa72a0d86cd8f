import { REPORT_PAGE } from "#domain/report/renderStyles";

/** Prints `html` to a PDF named `fileName` in the cache, and resolves with its URI. */
export async function printReport(
  { fileSystem, printer },
  { html, fileName, directoryName = "exports" },
) {
  const printedUri = await printer.printToFile(html, REPORT_PAGE);
  const uri = fileSystem.getCacheUri(directoryName, fileName);
  // moveFile does not create the destination's directory.
  await fileSystem.createFile(uri);
  await fileSystem.moveFile(printedUri, uri);
  return uri;
}
