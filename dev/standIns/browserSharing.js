function downloadUrl(href, fileName) {
  const link = document.createElement("a");
  link.href = href;
  link.download = fileName;
  link.click();
}

/**
 * Replaces the browser functions that expo-sharing, Share and expo-print call.
 * A shared file becomes a download. expo-print passes on no HTML in a browser,
 * so the report only says where it works.
 */
export function installBrowserSharing(fileSystem) {
  navigator.share = async ({ url, text }) => {
    if (!url) {
      window.prompt("A phone would share this text:", text);
    } else if (url.startsWith("blob:")) {
      downloadUrl(url, "attachment.pdf");
    } else {
      const blob = new Blob([fileSystem.readFile(url)]);
      downloadUrl(URL.createObjectURL(blob), url.split("/").at(-1));
    }
  };
  window.print = () =>
    window.alert("The browser preview cannot make the PDF. It needs a phone.");
}
