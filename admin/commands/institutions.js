import { FieldValue } from "firebase-admin/firestore";

import { generateCode } from "../../functions/src/codes/generateCode.js";
import { copyToConnections } from "../copyToConnections.js";
import { createAction } from "../createAction.js";
import { readQuery, requireDocument } from "../documents.js";
import { formatTable } from "../format.js";
import { parseText } from "../parseText.js";
import {
  addCrisisLineCommands,
  formatCrisisLine,
} from "./institutionCrisisLine.js";
import { addDomainCommands, formatDomains } from "./institutionDomains.js";
import { addRequirementCommand } from "./secondFactor.js";

const THERAPIST_CODE_LENGTH = 12;
const MAX_NAME_LENGTH = 80;
// Names that differ only in case, accents, spaces or punctuation are equal.
const NAME_COLLATOR = new Intl.Collator("en", {
  sensitivity: "base",
  ignorePunctuation: true,
});

function formatInstitutions(institutions) {
  return formatTable(
    ["ID", "THERAPIST CODE", "NAME", "CRISIS LINE", "SECOND FACTOR", "DOMAINS"],
    institutions.map((institution) => [
      institution.id,
      institution.therapistCode,
      institution.name,
      formatCrisisLine(institution.crisisLine),
      institution.isSecondFactorRequired ? "on" : "off",
      formatDomains(institution.emailDomains),
    ]),
  );
}

/** Merges `fields` into an institution, unless another one has `fields.name`. */
function storeWithUniqueName(institutionRef, fields) {
  return institutionRef.firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(institutionRef.parent);
    const duplicate = docs.find(
      (other) =>
        other.id !== institutionRef.id &&
        NAME_COLLATOR.compare(other.get("name"), fields.name) === 0,
    );
    if (duplicate) {
      throw new Error(
        `name "${fields.name}" is in use by institution ${duplicate.id}`,
      );
    }
    transaction.set(institutionRef, fields, { merge: true });
  });
}

async function createInstitution(firestore, nameWords) {
  const ref = firestore.collection("institutions").doc();
  const institution = {
    id: ref.id,
    name: parseText("name", nameWords.join(" "), MAX_NAME_LENGTH),
    therapistCode: generateCode(THERAPIST_CODE_LENGTH),
    isSecondFactorRequired: true,
    createdAt: FieldValue.serverTimestamp(),
  };
  await storeWithUniqueName(ref, institution);
  return formatInstitutions([institution]);
}

// Idempotent. An ended connection keeps the name that it had.
async function renameInstitution(firestore, id, nameWords) {
  const name = parseText("name", nameWords.join(" "), MAX_NAME_LENGTH);
  const { ref } = await requireDocument(
    firestore.collection("institutions"),
    id,
  );
  await storeWithUniqueName(ref, { name });
  const connectionCount = await copyToConnections(ref, ["pending", "active"], {
    institutionName: name,
  });
  return [
    `Renamed ${id} to ${name}. Connections and invites updated: ${connectionCount}.`,
  ];
}

async function listInstitutions(firestore) {
  const institutions = await readQuery(
    firestore.collection("institutions").orderBy("name"),
  );
  return institutions.length > 0
    ? formatInstitutions(institutions)
    : ["No institutions."];
}

async function rotateCode(firestore, id) {
  const institution = await requireDocument(
    firestore.collection("institutions"),
    id,
  );
  const therapistCode = generateCode(THERAPIST_CODE_LENGTH);
  await institution.ref.update({ therapistCode });
  return formatInstitutions([{ ...institution.data(), therapistCode }]);
}

export function addInstitutionCommands(program) {
  const institutions = program
    .command("institutions")
    .description("manage institutions and their therapist codes");

  institutions
    .command("create")
    .description("add an institution, and print its therapist code")
    .argument("<name...>", "the name that clients see")
    .action(createAction(createInstitution));

  institutions
    .command("list")
    .description("print every institution with its therapist code")
    .action(createAction(listInstitutions));

  institutions
    .command("rotate-code")
    .description("replace the therapist code; existing accounts keep working")
    .argument("<id>", "an id from `institutions list`")
    .action(createAction(rotateCode));

  institutions
    .command("rename")
    .description("change its name, also for its current clients")
    .argument("<id>", "an id from `institutions list`")
    .argument("<name...>", "the name that clients see")
    .action(createAction(renameInstitution));

  addCrisisLineCommands(institutions);
  addDomainCommands(institutions);
  addRequirementCommand(institutions);
}
