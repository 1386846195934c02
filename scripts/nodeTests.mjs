// Node 20's test runner takes no globs, and a shell's differ by platform.
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { ROOT, runNode } from "./run.mjs";

const { values, positionals: suites } = parseArgs({
  allowPositionals: true,
  options: { serial: { type: "boolean" } },
});

const files = suites
  .map((suite) => join("tests", suite))
  .filter((folder) => existsSync(join(ROOT, folder)))
  .flatMap((folder) =>
    readdirSync(join(ROOT, folder))
      .filter((name) => name.endsWith(".test.ts"))
      .map((name) => join(folder, name)),
  );

if (files.length === 0) console.log(`No tests in: ${suites.join(", ")}`);
else
  runNode([
    "--import",
    "tsx",
    "--test",
    "--test-reporter=spec",
    ...(values.serial ? ["--test-concurrency=1"] : []),
    ...files,
  ]);
