// Model-written sample entries, by mood band.

function createEntry(type, feelings, text, situation = null, answers = null) {
  return { type, feelings: feelings.split(" "), text, situation, answers };
}

export const LOW_MOOD_ENTRIES = [
  createEntry(
    "feeling",
    "tired anxious",
    "Awake from three until five again, running through everything I have to do this week.",
  ),
  createEntry(
    "behaviour",
    "guilty lonely",
    "Cancelled dinner with Noor an hour before. Said I had a headache. Relieved for ten minutes, then worse.",
    "At home, coat already on",
  ),
  createEntry("feeling", "numb tired", ""),
  createEntry(
    "interaction",
    "irritated sad",
    "Snapped at Dad when he asked about work. He only meant well, and I heard him go quiet.",
    "On the phone",
  ),
  createEntry(
    "feeling",
    "anxious overwhelmed",
    "Tight chest, hot face. Got off two stops early and walked the rest.",
    "Crowded tram",
  ),
  createEntry(
    "behaviour",
    "tired restless",
    "Scrolled for two hours instead of opening the letter from the council.",
  ),
  createEntry(
    "feeling",
    "sad lonely",
    "Everyone seems to have plans. The flat is very quiet.",
  ),
  createEntry(
    "thought",
    "stressed overwhelmed",
    "If I slow down now, I will never catch up.",
    "Looking at my inbox",
  ),
  createEntry(
    "thought",
    "anxious ashamed",
    "They are going to find out that I am not good enough for this job.",
    "Lost my thread in the team meeting",
    {
      evidenceFor:
        "I forgot a figure and had to look it up. Nobody said anything afterwards.",
      evidenceAgainst:
        "My last review was good. Daan lost his thread last week and I thought nothing of it.",
      balancedThought:
        "I had an awkward minute in a job that I mostly do well.",
    },
  ),
  createEntry(
    "thought",
    "sad anxious",
    "Noor has had enough of me.",
    "Message read, no reply since yesterday",
    {
      evidenceFor: "She usually answers within the hour.",
      evidenceAgainst:
        "She is moving house this week, and she was the one who called last time.",
      balancedThought: "She is probably busy. I can ask instead of guessing.",
    },
  ),
];

export const MIDDLE_MOOD_ENTRIES = [
  createEntry(
    "behaviour",
    "tired calm",
    "Did not want to go out, but walked round the block anyway. A little lighter afterwards.",
  ),
  createEntry("feeling", "tired", ""),
  createEntry(
    "interaction",
    "relieved anxious",
    "Asked for two more days for the report. She just said yes.",
    "One-to-one with my manager",
  ),
  createEntry(
    "feeling",
    "restless stressed",
    "Too much coffee and too many tabs open. Nothing wrong, just buzzing.",
    "At my desk",
  ),
  createEntry(
    "behaviour",
    "proud tired",
    "Washed up, changed the sheets and took the bottles out. Small things, but done.",
  ),
  createEntry(
    "thought",
    "hopeful",
    "The bad evenings seem to follow the days when I skip lunch. Worth watching.",
  ),
  createEntry(
    "interaction",
    "awkward",
    "Chatted with the neighbour about her plants. I never know how to end those talks.",
    "On the stairs",
  ),
  createEntry(
    "feeling",
    "calm",
    "Flat, but not in a bad way. Rain against the window and soup on the hob.",
  ),
  createEntry(
    "behaviour",
    "anxious proud",
    "Made the call to the dentist that I had put off for a month. It took two minutes.",
  ),
  createEntry(
    "thought",
    "guilty stressed",
    "Saying no to the extra shift makes me selfish.",
    "After Eva asked me to cover for her",
    {
      evidenceFor: "She sounded disappointed.",
      evidenceAgainst:
        "I covered twice last month. She found someone else the same day.",
      balancedThought: "I can be a good colleague and still need my weekend.",
    },
  ),
];

export const HIGH_MOOD_ENTRIES = [
  createEntry(
    "interaction",
    "happy loved",
    "Told Noor how the last months have really been. She listened, and then we laughed about something silly for an hour.",
    "Café by the harbour",
  ),
  createEntry(
    "behaviour",
    "energetic proud",
    "Swam twenty lengths. The first time in ages that my head was quiet.",
    "The pool",
  ),
  createEntry("feeling", "calm grateful", "Slept seven hours in one go."),
  createEntry("feeling", "happy", ""),
  createEntry(
    "interaction",
    "proud relieved",
    "Spoke up with my idea, shaky voice and all. Two people came back to it later.",
    "Team meeting",
  ),
  createEntry(
    "behaviour",
    "calm hopeful",
    "Left my phone at home and walked along the dunes. Cold ears, clear head.",
    "The beach",
  ),
  createEntry(
    "thought",
    "hopeful grateful",
    "A hard day used to mean a hard week. This time it was just a day.",
  ),
  createEntry(
    "interaction",
    "loved cosy",
    "Cooked with my sister and burnt the rice. Neither of us minded.",
    "Her kitchen",
  ),
  createEntry(
    "behaviour",
    "happy calm",
    "Picked up the guitar again and lost track of time.",
  ),
];
