import { isSupportedCountry } from "libphonenumber-js/min";

import { copyToConnections } from "../copyToConnections.js";
import { createAction } from "../createAction.js";
import { requireDocument } from "../documents.js";
import { parsePhoneNumber } from "../parsePhoneNumber.js";
import { parseText } from "../parseText.js";

const MAX_HOURS_LENGTH = 120;

function parseCrisisLine(options) {
  const country = options.country.trim().toUpperCase();
  if (!isSupportedCountry(country)) {
    throw new Error(
      `--country "${options.country}" is not an ISO 3166 code, such as NL or GB`,
    );
  }
  const phone = parsePhoneNumber("--phone", options.phone, country);
  const hours = parseText("--hours", options.hours, MAX_HOURS_LENGTH);
  return { phone, country, hours };
}

/**
 * Clients cannot read an institution, which holds the therapist code, so each
 * active connection gets a copy. The institution is written first, because
 * redeemInvite copies from it. Idempotent: an interrupted run can be retried.
 */
async function storeCrisisLine(firestore, id, crisisLine) {
  const institution = await requireDocument(
    firestore.collection("institutions"),
    id,
  );
  await institution.ref.update({ crisisLine });
  const clientCount = await copyToConnections(institution.ref, ["active"], {
    institutionCrisisLine: crisisLine,
  });
  return [
    `Crisis line of ${institution.get("name")}: ${formatCrisisLine(crisisLine)}`,
    `Clients updated: ${clientCount}`,
  ];
}

function setCrisisLine(firestore, id, options) {
  return storeCrisisLine(firestore, id, parseCrisisLine(options));
}

function removeCrisisLine(firestore, id) {
  return storeCrisisLine(firestore, id, null);
}

export function formatCrisisLine(crisisLine) {
  return crisisLine ? `${crisisLine.phone} (${crisisLine.hours})` : "none";
}

export function addCrisisLineCommands(institutions) {
  institutions
    .command("set-crisis-line")
    .description("set the number that its clients see on the Crisis screen")
    .argument("<id>", "an id from `institutions list`")
    .requiredOption("--phone <number>", "the number as clients see it")
    .requiredOption("--country <code>", "the number's country, such as NL")
    .requiredOption("--hours <text>", "when it is answered")
    .action(createAction(setCrisisLine));

  institutions
    .command("remove-crisis-line")
    .description("remove its number from the Crisis screen")
    .argument("<id>", "an id from `institutions list`")
    .action(createAction(removeCrisisLine));
}
