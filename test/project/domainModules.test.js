// The back office and the seed import src/domain without Babel.
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";

function runInNode(source) {
  return execFileSync(process.execPath, ["--input-type=module"], {
    input: source,
    encoding: "utf8",
  });
}

test("every domain module loads in plain Node", () => {
  const imports = readdirSync("src/domain", { recursive: true })
    .filter((path) => path.endsWith(".js"))
    .map((path) => `import ${JSON.stringify(`./src/domain/${path}`)};`);

  expect(() => runInNode(imports.join("\n"))).not.toThrow();
});

test("createId returns a UUID in plain Node", () => {
  const output = runInNode(
    'import { createId } from "#domain/common/ids"; console.log(createId());',
  );

  expect(output.trim()).toMatch(/^[\da-f-]{36}$/);
});
