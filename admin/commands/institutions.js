import { FieldValue } from "firebase-admin/firestore";

import { generateCode } from "../../functions/src/codes/generateCode.js";
import { createAction } from "../createAction.js";
import { readQuery, requireDocument } from "../documents.js";
import { formatTable } from "../format.js";

const THERAPIST_CODE_LENGTH = 12;
const MAX_NAME_LENGTH = 80;

function formatInstitutions(institutions) {
  return formatTable(
    ["ID", "THERAPIST CODE", "NAME"],
    institutions.map(({ id, therapistCode, name }) => [
      id,
      therapistCode,
      name,
    ]),
  );
}

async function createInstitution(firestore, nameWords) {
  const name = nameWords.join(" ").trim().replace(/\s+/g, " ");
  if (name.length === 0 || name.length > MAX_NAME_LENGTH) {
    throw new Error(
      `name has ${name.length} characters; expected 1 to ${MAX_NAME_LENGTH}`,
    );
  }
  const collection = firestore.collection("institutions");
  const [duplicate] = await readQuery(collection.where("name", "==", name));
  if (duplicate) {
    throw new Error(`name "${name}" is in use by institution ${duplicate.id}`);
  }

  const ref = collection.doc();
  const therapistCode = generateCode(THERAPIST_CODE_LENGTH);
  const institution = { id: ref.id, name, therapistCode };
  await ref.create({ ...institution, createdAt: FieldValue.serverTimestamp() });
  return formatInstitutions([institution]);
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
}
