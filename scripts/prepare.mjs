// npm runs `prepare` after every install in a clone too, where a build would only cost a minute.
import { realpathSync } from "node:fs";
import { ROOT, runNode } from "./run.mjs";

const { npm_command: command, npm_config_local_prefix: project = ROOT } =
  process.env;
const packing = command === "pack" || command === "publish";
const installedByAnother = realpathSync(project) !== realpathSync(ROOT);

if (packing || installedByAnother) {
  runNode(["scripts/install.mjs"]);
  runNode(["scripts/build.mjs"]);
}
