import { open, rm } from "node:fs/promises";

import {
  deleteAuthAccount,
  findAuthAccount,
} from "../../functions/src/account/authAccounts.js";
import { deleteAccount } from "../../functions/src/account/deleteAccount.js";
import { OPERATOR_ID } from "../../functions/src/audit/auditEvents.js";
import { readExportPage } from "../../functions/src/transfer/readExportPage.js";
import {
  buildExportHeader,
  serializePages,
} from "../../src/domain/transfer/exportFormat.js";
import { askConfirmation } from "../askConfirmation.js";
import { createAction } from "../createAction.js";
import { findUserByEmail, parseEmail, requireUser } from "../users.js";

const OWNER_ONLY_FILE_MODE = 0o600;

async function* readPages(user) {
  let cursor = null;
  do {
    const page = await readExportPage(user, { cursor, actorId: OPERATOR_ID });
    yield page;
    cursor = page.nextCursor;
  } while (cursor);
}

async function exportUser(firestore, idOrEmail, { output }) {
  const user = await requireUser(firestore, idOrEmail);
  const header = buildExportHeader(user.id, new Date().toISOString());
  const file = await open(output, "wx", OWNER_ONLY_FILE_MODE).catch((error) => {
    throw new Error(`cannot create --output: ${error.message}`);
  });
  try {
    await file.writeFile(serializePages(header, readPages(user)));
  } catch (error) {
    await rm(output);
    throw error;
  } finally {
    await file.close();
  }
  return [`Exported ${user.email} to ${output}. The file is not encrypted.`];
}

async function confirmDeletion(terminal, description) {
  const isConfirmed = await askConfirmation(terminal, [
    `Delete ${description}? This cannot be undone.`,
  ]);
  if (!isConfirmed) {
    throw new Error('nothing was deleted: the answer was not "yes"');
  }
}

/** Returns the Auth account of an address whose owner never chose a role, or null. */
async function findUnfinishedSignUp(firestore, idOrEmail) {
  const email = parseEmail(idOrEmail);
  return email && !(await findUserByEmail(firestore, email))
    ? findAuthAccount({ email })
    : null;
}

async function deleteUser(firestore, idOrEmail, terminal) {
  const signUp = await findUnfinishedSignUp(firestore, idOrEmail);
  if (signUp) {
    await confirmDeletion(
      terminal,
      `the unfinished sign-up of ${signUp.email}`,
    );
    await deleteAuthAccount(signUp.uid);
    return [`Deleted the sign-up ${signUp.uid}, which had no data.`];
  }
  const user = await requireUser(firestore, idOrEmail);
  await confirmDeletion(
    terminal,
    `the ${user.role} ${user.email} (${user.displayName}) with their data, and end their connections`,
  );
  await deleteAccount(user, { actorId: OPERATOR_ID });
  return [`Deleted ${user.id}. A function now purges their data.`];
}

export function addUserCommands(program, terminal) {
  const users = program
    .command("users")
    .description("answer a request to see or erase someone's data");

  users
    .command("export")
    .description("write a user's JSON export to a new file")
    .argument("<id-or-email>", "the user's id or address")
    .requiredOption("--output <file>", "the file to create")
    .action(createAction(exportUser));

  users
    .command("delete")
    .description("delete an account and its data, as the app does")
    .argument("<id-or-email>", "the user's id or address")
    .action(
      createAction(
        (firestore, idOrEmail) => deleteUser(firestore, idOrEmail, terminal),
        { usesAuth: true },
      ),
    );
}
