import { buildTextPdf } from "../../seed/chatFiles.js";
import { LOGINS } from "../../seed/logins.js";

function pressChatWith(driver, name) {
  return driver.press(new RegExp(`^Chat .*${name}`));
}

async function openClientChat(driver) {
  // Without a read receipt, the messages stay unread for other scenes.
  await driver.page.route(/documents:commit/, (route) => route.abort());
  await driver.openTab("Therapy");
  await pressChatWith(driver, LOGINS.therapist.displayName);
  await driver.findByRole("chat:attachments.openPicture").waitFor();
}

const openConversations = (driver) => driver.openTab("Conversations");

async function openConversation(driver, clientName) {
  await openConversations(driver);
  await pressChatWith(driver, clientName);
}

export const scenes = [
  { name: "chat", login: LOGINS.client, open: openClientChat },
  {
    name: "chat-guidance",
    login: LOGINS.client,
    async open(driver) {
      await openClientChat(driver);
      await driver.press("chat:guidance.summary");
    },
  },
  {
    name: "chat-ended",
    login: LOGINS.client,
    async open(driver) {
      await driver.openTab("Therapy");
      await pressChatWith(driver, LOGINS.formerTherapist.displayName);
    },
  },
  { name: "conversations", login: LOGINS.therapist, open: openConversations },
  {
    name: "conversations-empty",
    login: LOGINS.newTherapist,
    open: openConversations,
  },
  {
    name: "conversations-availability",
    login: LOGINS.therapist,
    async open(driver) {
      await openConversations(driver);
      await driver.press("chat:availability.ownTitle");
    },
  },
  {
    name: "conversations-absence",
    login: LOGINS.therapist,
    async open(driver) {
      await openConversations(driver);
      await driver.press("chat:absence.title");
    },
  },
  {
    name: "chat-reply",
    login: LOGINS.therapist,
    async open(driver) {
      await driver.press(/^Robin/);
      await driver.press("clientDetail:sections.registrations", "radio");
      await driver.press("chat:references.reply");
      await driver.findByRole("chat:attachments.openPicture").waitFor();
    },
  },
  {
    name: "library-therapist",
    login: LOGINS.therapist,
    async open(driver) {
      await driver.openTab("Library");
      await driver.waitForText("library:featured");
    },
  },
  {
    name: "chat-picture",
    login: LOGINS.therapist,
    async open(driver) {
      await openConversation(driver, "Robin");
      await driver.press("chat:attachments.openPicture");
    },
  },
  {
    name: "chat-empty",
    login: LOGINS.therapist,
    async open(driver) {
      await openConversation(driver, "Maximiliane");
      await driver.press("chat:composer.attach");
    },
  },
  {
    name: "chat-attachment",
    login: LOGINS.therapist,
    async open(driver) {
      await openConversation(driver, "Robin");
      await driver.press("chat:composer.attach");
      const fileChooser = driver.page.waitForEvent("filechooser");
      await driver.press("chat:composer.files");
      await (
        await fileChooser
      ).setFiles({
        name: "Sleep diary.pdf",
        mimeType: "application/pdf",
        buffer: buildTextPdf(["Sleep diary"]),
      });
      await driver.waitForText("Sleep diary.pdf");
    },
  },
];
