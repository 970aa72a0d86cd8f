import { createProgram } from "../../admin/createProgram.js";

const COMMANDS = createProgram().commands.flatMap((group) =>
  group.commands.map((command) => [
    `${group.name()} ${command.name()}`,
    command,
  ]),
);

test.each(COMMANDS)("--help describes %s and its parameters", (_, command) => {
  const descriptions = [
    command.description(),
    ...[...command.registeredArguments, ...command.options].map(
      ({ description }) => description,
    ),
  ];

  expect(descriptions).not.toContain("");
  expect(command.helpInformation()).toContain("--help");
});

test("--help needs no target, and lists the options", async () => {
  const writeOut = jest.fn();
  const program = createProgram({ writeOut });
  program.commands
    .flatMap((group) => group.commands)
    .forEach((command) => command.exitOverride());

  await expect(
    program.parseAsync(["articles", "publish", "--help"], { from: "user" }),
  ).rejects.toMatchObject({ exitCode: 0 });

  expect(writeOut).toHaveBeenCalledWith(
    expect.stringMatching(/--dry-run.+--emulator.+--project <id>/s),
  );
});
