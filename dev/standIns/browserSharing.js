function downloadUrl(href, fileName) {
  const link = document.createElement("a");
  link.href = href;
  link.download = fileName;
  link.click();
}

/** The `sharing` adapter of a browser, in which a shared file is a download. */
export function createBrowserSharing(fileSystem) {
  async function shareFile(uri, mimeType) {
    if (uri.startsWith("blob:")) {
      downloadUrl(uri, "attachment.pdf");
    } else {
      const blob = new Blob([fileSystem.readFile(uri)], { type: mimeType });
      downloadUrl(URL.createObjectURL(blob), uri.split("/").at(-1));
    }
  }

  return {
    shareFile,
    openFile: shareFile,
    async shareText(message) {
      window.prompt("A phone would share this text:", message);
    },
  };
}
