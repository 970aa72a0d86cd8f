import { Buffer } from "node:buffer";

import { sortBy } from "es-toolkit";

import { createClient } from "../support/account/accounts.js";
import {
  selectInDocumentPicker,
  writePickedFile,
} from "../support/chat/attachments.js";
import { waitUntil } from "../support/common/waitUntil.js";
import { readFormat1File } from "../support/compatibility/format1.js";
import { readRegistrations } from "../support/journal/journal.js";
import { launchSettings } from "../support/settings/settings.js";

test("a format 1 export imports with every field of every registration", async () => {
  const exportText = readFormat1File("export");
  const client = await createClient();
  const app = await launchSettings(client, "Import");
  selectInDocumentPicker(
    writePickedFile(
      app.adapters.fileSystem,
      Buffer.from(exportText),
      "export.json",
    ),
  );

  await app.press("Choose a file");
  await app.press("Import 9 registrations");

  const expected = sortBy(JSON.parse(exportText).registrations, ["id"]).map(
    (registration) => ({ ...registration, clientId: client.id }),
  );
  await waitUntil(async () =>
    expect(await readRegistrations(client)).toMatchObject(expected),
  );
});
