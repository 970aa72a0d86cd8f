import { resolveActivityNames } from "#domain/activities/activities";

test("resolves known names to their keys, and creates an unknown one once", () => {
  const { keysByName, newActivities } = resolveActivityNames(
    ["Exercise", "CAFE", "Choir", "choir "],
    {
      records: [{ id: "own", name: "Café", isHidden: true }],
      getActivityLabel: (key) => key,
      getNewId: () => "new",
    },
  );

  expect([...keysByName.values()]).toEqual(["exercise", "own", "new", "new"]);
  expect(newActivities).toEqual([
    { id: "new", name: "Choir", isHidden: false },
  ]);
});
