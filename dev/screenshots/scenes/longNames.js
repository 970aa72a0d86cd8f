import { getConnectedClient, LOGINS } from "../../seed/logins.js";

const client = getConnectedClient("max");
const { therapist } = LOGINS;

export const scenes = [
  { name: "long-name-home", login: client },
  {
    name: "long-name-settings",
    login: client,
    open: ({ press }) => press("layout:settings"),
  },
  {
    name: "long-name-client",
    login: therapist,
    open: ({ press }) => press(client.displayName),
  },
  {
    name: "long-name-session",
    login: therapist,
    async open({ openTab, press, waitForText }) {
      await openTab("Sessions");
      await press(/^Sessi.* Maximiliane/);
      await waitForText("sessionRoom:agenda.title");
    },
  },
];
