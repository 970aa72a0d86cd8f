/** A page cannot write a PDF, so this opens `html` in a new tab and rejects. */
export const browserPrinter = {
  async printToFile(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
    window.alert("The browser preview cannot make the PDF. It needs a phone.");
    throw new Error("printToFile is not supported in a browser");
  },
};
