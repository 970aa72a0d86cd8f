import { LOGINS } from "../../seed/logins.js";

const DAYLIO_FILE = "dev/screenshots/fixtures/daylio_export.csv";
const BANK_STATEMENT = {
  name: "statement.csv",
  mimeType: "text/csv",
  buffer: Buffer.from("Date,Description,Amount\n2025-03-01,Bakery,-4.20\n"),
};

async function openImport({ press }) {
  await press("layout:settings");
  await press("settings:data.import");
}

function createUploadScene(name, file, expectedText) {
  return {
    name,
    login: LOGINS.soloClient,
    async open(driver) {
      await openImport(driver);
      const [fileChooser] = await Promise.all([
        driver.page.waitForEvent("filechooser"),
        driver.press("transfer:start.choose"),
      ]);
      await fileChooser.setFiles(file);
      await driver.waitForText(expectedText);
    },
  };
}

export const scenes = [
  { name: "import", login: LOGINS.soloClient, open: openImport },
  createUploadScene("import-preview", DAYLIO_FILE, "transfer:moods.required"),
  createUploadScene("import-error", BANK_STATEMENT, /full_date/),
  {
    name: "csv-export",
    login: LOGINS.client,
    async open({ press }) {
      await press("layout:settings");
      await press("transfer:csv.title");
    },
  },
];
