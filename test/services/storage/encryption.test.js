import { cipherProvider } from "../../fakes/expoCrypto.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { createTestStorage } from "../collections/testStorage.js";

// One value for each length of base64 padding.
test.each(["Café 🌊", "Café 🌊.", "Café 🌊.."])(
  "reads %j back on Android 8.1, whose output buffer has 16 extra bytes",
  async (text) => {
    addTeardown(
      jest.replaceProperty(cipherProvider, "unusedOutputBytes", 16).restore,
    );
    const { storage } = createTestStorage();

    await storage.setItem("note", { text });

    expect(await storage.getItem("note")).toEqual({ text });
  },
);
