import { readFileSync } from "node:fs";
import { findPort } from "@border-wait/rules";
import { ExtensionStorage } from "@bacons/apple-targets";
import { APP_GROUP } from "@/src/features/widget/nativeNames";
import { handOverToWidget } from "@/src/features/widget/services/handOver";
import { homeScreen } from "@/src/features/widget/services/homeScreen";

const mockDefaults = new Map<string, string>();
jest.mock("@bacons/apple-targets", () => ({
  ExtensionStorage: class {
    static reloadWidget = jest.fn();
    group: string;
    constructor(group: string) {
      this.group = group;
    }
    get = (key: string) => mockDefaults.get(`${this.group} ${key}`) ?? null;
    set = (key: string, value: string) =>
      mockDefaults.set(`${this.group} ${key}`, value);
  },
}));
jest.mock("@/src/configs/api/settings", () => ({
  SERVER_ADDRESS: "https://waits.example/",
}));
jest.mock("expo-task-manager", () => ({
  isTaskRegisteredAsync: async () => true,
}));
jest.mock("expo-background-task", () => ({}));

const swift = readFileSync("targets/widget/WidgetState.swift", "utf8");
const swiftKey = (name: string) =>
  `${APP_GROUP} ${new RegExp(`let ${name} = "(.*)"`).exec(swift)![1]}`;

test("the app leaves its state where the Swift reads it, and reloads the widget once", async () => {
  const subject = {
    port: findPort("250401")!,
    mode: "vehicle",
    lane: "ready",
    language: "es",
    timeZone: "America/Tijuana",
  } as const;
  await handOverToWidget({ subject, language: "es", snapshot: undefined });
  await handOverToWidget({ subject, language: "es", snapshot: undefined });
  expect(JSON.parse(mockDefaults.get(swiftKey("stateKey"))!)).toEqual({
    url: "https://waits.example/widget/250401?mode=vehicle&lane=ready&lang=es&tz=America%2FTijuana",
    link: "borderwait://crossing/250401",
    message: "Aún sin datos. Toca para abrir.",
  });
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test("a widget counts as placed for a day after its last timeline", async () => {
  const timelineAgo = (hours: number) =>
    mockDefaults.set(
      swiftKey("timelineKey"),
      String(Math.round(Date.now() / 1000) - hours * 3600),
    );
  expect(await homeScreen.hasWidget()).toBe(false);
  timelineAgo(1);
  expect(await homeScreen.hasWidget()).toBe(true);
  timelineAgo(25);
  expect(await homeScreen.hasWidget()).toBe(false);
});
