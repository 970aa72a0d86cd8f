import { Command, Option } from "commander";

import { addArticleCommands } from "./commands/articles.js";
import { addInstitutionCommands } from "./commands/institutions.js";
import { addTherapistCommands } from "./commands/therapists.js";
import { addTicketCommands } from "./commands/tickets.js";

/** `output` replaces commander's `writeOut` and `writeErr`. */
export function createProgram(output = {}) {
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

  addArticleCommands(program);
  addInstitutionCommands(program);
  addTherapistCommands(program);
  addTicketCommands(program);
  return program;
}
