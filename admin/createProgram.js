import { Command, Option } from "commander";

import { addArticleCommands } from "./commands/articles.js";
import { addAuditCommands } from "./commands/audit.js";
import { addNationalLineCommands } from "./commands/crisisLines.js";
import { addInstitutionCommands } from "./commands/institutions.js";
import { addMinimumVersionCommands } from "./commands/minimumVersion.js";
import { addQuestionnaireCommands } from "./commands/questionnaires.js";
import { addOperatorCommands } from "./commands/operator.js";
import { addRestoreCommands } from "./commands/restore.js";
import { addTherapistCommands } from "./commands/therapists.js";
import { addTicketCommands } from "./commands/tickets.js";
import { addUserCommands } from "./commands/users.js";

/** `output` replaces commander's `writeOut` and `writeErr`, and `input` stdin. */
export function createProgram(output = {}, input) {
  const program = new Command("npm run admin --")
    .description("Tidenote's back office. Needs --emulator or --project.")
    .addOption(
      new Option(
        "--emulator",
        "use the emulators of a running `npm run dev`",
      ).conflicts("project"),
    )
    .option("--project <id>", "use this Firebase project")
    .configureOutput(output)
    .configureHelp({ showGlobalOptions: true });
  const terminal = { input, writeOut: program.configureOutput().writeOut };

  addArticleCommands(program);
  addAuditCommands(program);
  addNationalLineCommands(program);
  addInstitutionCommands(program);
  addMinimumVersionCommands(program);
  addQuestionnaireCommands(program);
  addOperatorCommands(program);
  addRestoreCommands(program, terminal);
  addTherapistCommands(program, terminal);
  addTicketCommands(program);
  addUserCommands(program, terminal);
  return program;
}
