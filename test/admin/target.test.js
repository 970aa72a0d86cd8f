import { resolveTarget } from "../../admin/target.js";
import { DEV_ENVIRONMENT } from "../../dev/emulators/environments.js";
import { runAdminProcess } from "../support/admin/adminProcess.js";

test("--emulator is the project and port of `npm run dev`", () => {
  expect(resolveTarget({ emulator: true })).toEqual({
    projectId: DEV_ENVIRONMENT.projectId,
    emulatorHost: `127.0.0.1:${DEV_ENVIRONMENT.ports.firestore}`,
    authEmulatorHost: `127.0.0.1:${DEV_ENVIRONMENT.ports.auth}`,
  });
});

test("an empty --project does not select a default project", () => {
  expect(() => resolveTarget({ project: "" })).toThrow(
    "is not a Firebase project id",
  );
});

test("a command without a target exits with code 1", async () => {
  await expect(runAdminProcess("tickets", "list")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("pass --emulator or --project <id>"),
  });
});
