import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { z } from "zod";

import { queryAuditEvents } from "../../functions/src/audit/auditEvents.js";
import { LANGUAGES } from "../../src/domain/common/language.js";
import { deriveConsentVersion } from "../../src/domain/consent/consentVersion.js";
import { createAction } from "../createAction.js";
import { readQuery } from "../documents.js";
import { formatTable } from "../format.js";
import { resolveUserId } from "../users.js";

const MAX_LIMIT = 10_000;
const limitSchema = z.coerce.number().int().min(1).max(MAX_LIMIT);

function formatEvent(event) {
  const details = ["connectionId", "institutionId", "consentVersion"]
    .filter((name) => event[name])
    .map((name) => `${name}=${event[name]}`);
  return [
    event.createdAt.toDate().toISOString(),
    event.type,
    event.actorId,
    event.userIds.join(","),
    details.join(" "),
  ];
}

async function listEvents(firestore, options) {
  const limit = limitSchema.safeParse(options.limit).data;
  if (!limit) {
    throw new Error(
      `--limit "${options.limit}" is not an integer from 1 to ${MAX_LIMIT}`,
    );
  }
  const query =
    options.user === undefined
      ? firestore.collection("auditEvents")
      : queryAuditEvents(
          firestore,
          await resolveUserId(firestore, options.user),
        );
  const events = await readQuery(
    query.orderBy("createdAt", "desc").limit(limit + 1),
  );
  if (events.length === 0) {
    return ["No events."];
  }
  return [
    ...formatTable(
      ["TIME", "EVENT", "ACTOR", "USERS", "DETAILS"],
      events.slice(0, limit).map(formatEvent),
    ),
    ...(events.length > limit
      ? ["There are older events: raise --limit."]
      : []),
  ];
}

function readConsentVersion(language) {
  const path = `src/locales/${language}/consent.json`;
  return deriveConsentVersion(
    { language, texts: JSON.parse(readFileSync(path, "utf8")) },
    (text) => createHash("sha256").update(text).digest("hex"),
  );
}

async function printConsentVersions(options, command) {
  const versions = await Promise.all(LANGUAGES.map(readConsentVersion));
  command.configureOutput().writeOut(`${versions.join("\n")}\n`);
}

export function addAuditCommands(program) {
  const audit = program
    .command("audit")
    .description("read the record of changes of access");

  audit
    .command("list")
    .description("print events, newest first")
    .option("--user <id-or-email>", "only this user's; a deleted one by id")
    .option("--limit <count>", "the maximum number of events", "100")
    .action(createAction(listEvents));

  audit
    .command("consent-versions")
    .description("print the consent text's versions in this checkout")
    .action(printConsentVersions);
}
