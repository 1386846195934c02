import {
  HOUR,
  MINUTE,
  findPort,
  type Snapshot,
  type WidgetSubject,
} from "@border-wait/rules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppRegistry, NativeModules, Platform } from "react-native";
import { backendClient } from "@/src/configs/api/client";
import { PALETTES, TONE_PAINT } from "@/src/styles/theme/palette";
import { STORED } from "@/src/utils/storedKeys";
import { freePort, startDemoServer, type DemoServer } from "./demoServer";

// Everything from the headless task to the view tree is real. Only the native side is not.
let mockAddress = "";
jest.mock("@/src/configs/api/settings", () => ({
  REQUEST_DEADLINE_MS: 8000,
  get SERVER_ADDRESS() {
    return mockAddress;
  },
}));
jest.mock("@/src/features/widget/services/homeScreen", () =>
  jest.requireActual("@/src/features/widget/services/homeScreen.android"),
);
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en" }],
}));
jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => false,
}));
jest.mock("expo-background-task", () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

interface Tree {
  props: Record<string, unknown>;
  children?: Tree[];
}

const MEDIUM = {
  widgetName: "MediumWait",
  widgetId: 1,
  width: 320,
  height: 180,
};
const SMALL = { widgetName: "SmallWait", widgetId: 2, width: 130, height: 130 };
const LANE = "250401:vehicle:standard";
const SAN_YSIDRO: WidgetSubject = {
  port: findPort("250401")!,
  mode: "vehicle",
  lane: "standard",
  language: "en",
  timeZone: "America/Tijuana",
};

let server: DemoServer;
let snapshot: Snapshot;
let placed: (typeof MEDIUM)[];
let drawings: { light: Tree; dark: Tree }[];
let headlessTask: (event: object) => Promise<void>;
let topUp: () => Promise<unknown>;
let handOverToWidget: typeof import("@/src/features/widget/services/handOver").handOverToWidget;
const requests = jest.spyOn(backendClient, "get");

const flatten = (tree: Tree): Tree[] => [
  tree,
  ...(tree.children ?? []).flatMap(flatten),
];
const shown = () => drawings.at(-1)!.dark;
const valuesOf = (prop: string) =>
  flatten(shown()).flatMap(({ props }) =>
    props[prop] ? [String(props[prop])] : [],
  );
const text = () => valuesOf("text").join("|");
const chipFill = () => valuesOf("backgroundColor").at(-1);
const send = (widgetAction: string, widget = MEDIUM) =>
  headlessTask({ widgetAction, ...widget });
const handOver = (
  given: Snapshot | undefined,
  changes: Partial<WidgetSubject> = {},
) =>
  handOverToWidget({
    subject: { ...SAN_YSIDRO, ...changes },
    language: changes.language ?? "en",
    snapshot: given,
  });

let skew = 0;
const realNow = Date.now;
const travel = (time: number) => void (skew = time);

beforeAll(async () => {
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (name: string) =>
      placed.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (drawing: (typeof drawings)[number]) =>
      drawings.push(drawing),
  };
  const asAndroid = jest.replaceProperty(Platform, "OS", "android");
  jest.requireActual("react-native-android-widget");
  asAndroid.restore();

  const register = jest.spyOn(AppRegistry, "registerHeadlessTask");
  jest.requireActual("@/src/features/widget/registerTasks.android");
  headlessTask = register.mock.calls[0]![1]();
  topUp = jest.mocked(defineTask).mock.calls[0]![1] as typeof topUp;
  ({ handOverToWidget } = jest.requireActual(
    "@/src/features/widget/services/handOver",
  ));
  jest.spyOn(Date, "now").mockImplementation(() => realNow() + skew);

  server = await startDemoServer();
  // A blank lane keeps its last report, unless it was closed in between.
  await server.report({ "250401:vehicle:sentri": "closed" });
  snapshot = await server.report({
    [LANE]: 85,
    "250401:vehicle:ready": "closed",
    "250401:vehicle:sentri": "pending",
    "250401:pedestrian:ready": "na",
  });
});

afterAll(() => server?.stop());

beforeEach(async () => {
  mockAddress = server.url;
  placed = [MEDIUM];
  drawings = [];
  travel(0);
  requests.mockClear();
  await AsyncStorage.clear();
});

describe("the widget's task", () => {
  test.each([null, "{broken", "{}"])(
    "asks for a crossing when the store holds %s",
    async (stored) => {
      if (stored) await AsyncStorage.setItem(STORED.widget, stored);
      await send("WIDGET_ADDED");
      expect(text()).toBe("Open the app to choose a crossing");
      expect(requests).not.toHaveBeenCalled();
    },
  );

  test.each(["WIDGET_ADDED", "WIDGET_UPDATE"])(
    "fetches and draws the wait on %s",
    async (action) => {
      await handOver(undefined);
      await send(action);
      expect(text()).toMatch(
        /San Ysidro\|Standard by car into the US\|85 min\|.*(Cross now|Wait ~30 min).*\|DEMO \w{3} \d+:\d\d [AP]M$/,
      );
      expect(chipFill()).toBe(TONE_PAINT.red.fill);
      expect(shown().props).toMatchObject({
        clickAction: "OPEN_URI",
        clickActionData: { uri: "borderwait://crossing/250401" },
        accessibilityLabel: expect.stringContaining("1 h 25 min"),
        backgroundColor: PALETTES.dark.card,
      });
      expect(drawings.at(-1)!.light.props.backgroundColor).toBe(
        PALETTES.light.card,
      );
    },
  );

  test.each([
    ["Closed", { lane: "ready" }],
    ["No data", { lane: "sentri" }],
    ["N/A", { lane: "ready", mode: "pedestrian" }],
    ["Cerrado", { lane: "ready", language: "es" }],
  ] as const)("shows %s in grey, with no advice", async (word, changes) => {
    await handOver(undefined, changes);
    await send("WIDGET_UPDATE");
    expect(valuesOf("text").slice(2, -1)).toEqual([word]);
    expect(chipFill()).toBe(TONE_PAINT.grey.fill);
  });

  test("says so when it has never loaded", async () => {
    mockAddress = `http://127.0.0.1:${await freePort()}`;
    await handOver(undefined);
    await send("WIDGET_UPDATE");
    expect(text()).toBe("No data yet. Tap to open.");
  });

  test("without a server keeps its card and time, drops the advice, then turns grey", async () => {
    mockAddress = `http://127.0.0.1:${await freePort()}`;
    await handOver(snapshot);
    const report = valuesOf("text").at(-1);

    travel(31 * MINUTE);
    await send("WIDGET_UPDATE");
    expect(valuesOf("text").slice(2)).toEqual(["85 min", report]);
    expect(chipFill()).toBe(TONE_PAINT.red.fill);

    travel(3 * HOUR);
    await send("WIDGET_UPDATE");
    expect(valuesOf("text").slice(2)).toEqual([
      "85 min",
      "Not current",
      report,
    ]);
    expect(chipFill()).toBe(TONE_PAINT.grey.fill);
  });

  test("keeps the advice and the time when made small, and asks for nothing", async () => {
    await handOver(snapshot);
    travel(10 * MINUTE);
    await send("WIDGET_RESIZED", SMALL);
    expect(text()).toMatch(/85 min\|(Cross now|Wait ~30 min).*\|DEMO/);
    expect(requests).not.toHaveBeenCalled();
  });

  test("does nothing when deleted", async () => {
    await handOver(undefined);
    drawings = [];
    await send("WIDGET_DELETED");
    expect(drawings).toEqual([]);
    expect(requests).not.toHaveBeenCalled();
  });

  test("makes one request for two widgets", async () => {
    await handOver(undefined);
    await Promise.all([send("WIDGET_UPDATE"), send("WIDGET_UPDATE", SMALL)]);
    expect(requests).toHaveBeenCalledTimes(1);
  });

  test("drops a reply for a lane that the user has since left", async () => {
    await handOver(undefined);
    requests.mockImplementationOnce(async (path, shape) => {
      await handOver(undefined, { lane: "ready" });
      return backendClient.get(path, shape);
    });
    await send("WIDGET_UPDATE");
    expect(text()).toBe("No data yet. Tap to open.");
  });
});

describe("the app's hand-over", () => {
  test("redraws once for each change, and not for a repeat", async () => {
    await Promise.all([
      handOver(snapshot),
      handOver({ ...snapshot }),
      handOver(undefined),
    ]);
    expect(drawings).toHaveLength(1);
    await handOver(snapshot, { language: "es" });
    expect(text()).toContain("en carro");
    await handOverToWidget({ subject: null, language: "es", snapshot });
    expect(text()).toBe("Abre la app para elegir un cruce");
    expect(drawings).toHaveLength(3);
  });

  test("never replaces a newer card with an older one", async () => {
    const lane = "250401:pedestrian:standard";
    const older = await server.report({ [lane]: 40 });
    await handOver(older, { mode: "pedestrian" });
    await server.report({ [lane]: 10 });
    travel(6 * MINUTE);
    await send("WIDGET_UPDATE");
    await handOver(older, { mode: "pedestrian" });
    expect(valuesOf("text")).toContain("10 min");
  });

  test("survives a failed save, and saves at the next call", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
    jest
      .mocked(AsyncStorage.setItem)
      .mockRejectedValueOnce(new Error("The disk is full"));
    await handOver(snapshot);
    warn.mockRestore();
    await handOver(snapshot);
    expect(text()).toContain("85 min");
  });
});

test("the background task turns an old card grey when its request fails", async () => {
  mockAddress = `http://127.0.0.1:${await freePort()}`;
  await handOver(snapshot);
  travel(3 * HOUR);
  await topUp();
  expect(text()).toContain("85 min|Not current");
});

test("the background task fetches only for a placed widget whose card is due", async () => {
  await handOver(snapshot);
  expect(registerTaskAsync).toHaveBeenCalledWith(expect.any(String), {
    minimumInterval: 30,
  });
  travel(10 * MINUTE);
  await topUp();
  travel(31 * MINUTE);
  placed = [];
  await topUp();
  expect(requests).not.toHaveBeenCalled();
  placed = [MEDIUM];
  await topUp();
  expect(requests).toHaveBeenCalledTimes(1);
});
