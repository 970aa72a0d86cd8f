import { LOGINS } from "../../seed/logins.js";

export const scenes = [
  {
    name: "breathing",
    login: LOGINS.newClient,
    open: ({ press }) => press("relaxation:links.breathing.label"),
  },
  {
    name: "breathing-running",
    login: LOGINS.newClient,
    async open({ press }) {
      await press("relaxation:links.breathing.label");
      await press("relaxation:start");
    },
  },
  {
    name: "grounding",
    login: LOGINS.newClient,
    async open({ press }) {
      await press("relaxation:links.grounding.label");
      await press(/1/, "checkbox");
    },
  },
];
