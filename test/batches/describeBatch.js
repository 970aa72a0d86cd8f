// Jest loads the app, and V8 optimises it, again for each test file. That is a third
// of a screen test's cost, so a full run loads such files in batches.
import { readdirSync } from "node:fs";
import { relative } from "node:path";

// Imported here, so that its hooks apply to every file of the batch.
import "@testing-library/react-native";

import { listBatchedFiles } from "./listBatchedFiles.js";

const BATCH_COUNT = readdirSync("test/batches").filter((name) =>
  name.endsWith(".batch.js"),
).length;

export function describeBatch(batchIndex) {
  const paths = listBatchedFiles().filter(
    (_path, index) => index % BATCH_COUNT === batchIndex,
  );
  for (const path of paths) {
    describe(relative(".", path), () => {
      require(path);
    });
  }
}
