export const en = {
  signInCode: ({ code, validMinutes }) => ({
    subject: "Your Tidenote code",
    paragraphs: [
      "Enter this code in Tidenote:",
      code,
      `It works once and is valid for ${validMinutes} minutes. Never share it: nobody from Tidenote or your care team will ask for it.`,
      "If you did not ask for a code, you can ignore this e-mail.",
    ],
  }),
  invite: ({ inviteCode, therapistName, institutionName, validDays }) => ({
    subject: "Your invitation to Tidenote",
    paragraphs: [
      `${therapistName} (${institutionName}) invites you to connect in Tidenote.`,
      'Open the app, choose "Connect to therapist" and enter this code:',
      inviteCode,
      `It works once and is valid for ${validDays} days. You will see what is shared before you confirm.`,
      "If you did not expect this invitation, you can ignore this e-mail.",
    ],
  }),
  unreadMessage: () => ({
    subject: "Something is waiting for you in Tidenote",
    paragraphs: [
      "You have an unread message. Open Tidenote to read it.",
      "You can turn these e-mails off in the app, under Settings.",
    ],
  }),
  notice: () => ({
    subject: "Something is waiting for you in Tidenote",
    paragraphs: [
      "There is an update for you. Open Tidenote to see it.",
      "You can turn these e-mails off in the app, under Settings.",
    ],
  }),
  helpTicket: ({ id, email, subject, message, errorLog }) => ({
    subject: `Tidenote help ticket ${id}`,
    paragraphs: [
      `From: ${email}`,
      `Subject: ${subject}`,
      message,
      ...(errorLog ? [`Error codes:\n${errorLog}`] : []),
    ],
  }),
};
