import { createAction } from "../createAction.js";
import { getAppConfigRef } from "../documents.js";
import { parseText } from "../parseText.js";

const MAX_NAME_LENGTH = 120;
const MAX_CONTACT_LENGTH = 300;

async function showOperator(firestore) {
  const operator = (await getAppConfigRef(firestore).get()).get("operator");
  return operator
    ? [`Name: ${operator.name}`, `Contact: ${operator.contact}`]
    : ["No operator is published."];
}

async function setOperator(firestore, options) {
  const operator = {
    name: parseText("--name", options.name, MAX_NAME_LENGTH),
    contact: parseText("--contact", options.contact, MAX_CONTACT_LENGTH),
  };
  await getAppConfigRef(firestore).set({ operator }, { merge: true });
  return showOperator(firestore);
}

export function addOperatorCommands(program) {
  const operator = program
    .command("operator")
    .description("manage the name and contact in the privacy notice");

  operator
    .command("set")
    .description("publish them; anyone can read them")
    .requiredOption("--name <text>", "the organisation that operates Tidenote")
    .requiredOption("--contact <text>", "where to send a request about data")
    .action(createAction(setOperator));

  operator
    .command("show")
    .description("print what is published")
    .action(createAction(showOperator));
}
