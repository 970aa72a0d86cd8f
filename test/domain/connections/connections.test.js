import {
  findNewlyEndedConnections,
  listFormerClients,
} from "#domain/connections/connection";

test("a revoked invite and an earlier ending are not new endings", () => {
  const ended = { id: "earlier", status: "ended" };
  const previous = [{ id: "invite", status: "pending" }, ended];

  expect(findNewlyEndedConnections(previous, [ended])).toEqual([]);
});

describe("listFormerClients", () => {
  const [first, second] = ["vos", "jansen"].map((id) => ({
    id,
    status: "ended",
    clientId: id,
    clientName: "Sam",
    clientEmail: `${id}@example.org`,
  }));

  test("omits a client who has reconnected", () => {
    const reconnected = { ...first, id: "new", status: "active" };

    expect(listFormerClients([first], [reconnected, first])).toEqual([]);
  });

  test("distinguishes two clients with one name", () => {
    expect(listFormerClients([first, second], [])).toMatchObject([
      { clientName: "Sam (vos)" },
      { clientName: "Sam (jansen)" },
    ]);
  });
});
