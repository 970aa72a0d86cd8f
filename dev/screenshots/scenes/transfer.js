import { LOGINS } from "../../seed/logins.js";

const DAYLIO_FILE = "dev/screenshots/fixtures/daylio_export.csv";
const BANK_STATEMENT = {
  name: "statement.csv",
  mimeType: "text/csv",
  buffer: Buffer.from("Date,Description,Amount\n2025-03-01,Bakery,-4.20\n"),
};

const DEFAULT_MOODS_FILE = {
  name: "daylio_export.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(
    "full_date,time,mood,activities,note\n2024-05-30,20:05,good,friends,\n2024-05-29,21:10,meh,work,\n",
  ),
};

async function openImport({ press }) {
  await press("layout:settings");
  await press("settings:data.import");
}

async function uploadFile(driver, file) {
  await openImport(driver);
  const [fileChooser] = await Promise.all([
    driver.page.waitForEvent("filechooser"),
    driver.press("transfer:start.choose"),
  ]);
  await fileChooser.setFiles(file);
}

function createUploadScene(name, file, expectedText) {
  return {
    name,
    login: LOGINS.soloClient,
    async open(driver) {
      await uploadFile(driver, file);
      await driver.waitForText(expectedText);
    },
  };
}

async function openSharing(driver) {
  await uploadFile(driver, DEFAULT_MOODS_FILE);
  await driver.press(/^(Import 2|2 registraties importeren)/);
  await driver.press("transfer:result.openJournal");
  await openImport(driver);
  await driver.press("transfer:sharing.label");
}

export const scenes = [
  { name: "import", login: LOGINS.soloClient, open: openImport },
  createUploadScene("import-preview", DAYLIO_FILE, "transfer:moods.required"),
  createUploadScene("import-error", BANK_STATEMENT, /full_date/),
  { name: "import-sharing", login: LOGINS.soloClient, open: openSharing },
  {
    name: "csv-export",
    login: LOGINS.client,
    async open({ press }) {
      await press("layout:settings");
      await press("transfer:csv.title");
    },
  },
];
