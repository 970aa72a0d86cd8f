const PRINTED_URI = "file:///cache/Print/printed.pdf";

export function createSharingSpy() {
  return {
    shareFile: jest.fn(async () => {}),
    openFile: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  };
}

/** A `printer` adapter that leaves an empty file in `fileSystem`. */
export function createPrinterSpy(fileSystem) {
  return {
    printToFile: jest.fn(async () => {
      await fileSystem.createFile(PRINTED_URI);
      return PRINTED_URI;
    }),
  };
}
