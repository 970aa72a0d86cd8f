import { findNewlyEndedConnections } from "#domain/connections/connection";

test("a revoked invite and an earlier ending are not new endings", () => {
  const ended = { id: "earlier", status: "ended" };
  const previous = [{ id: "invite", status: "pending" }, ended];

  expect(findNewlyEndedConnections(previous, [ended])).toEqual([]);
});
