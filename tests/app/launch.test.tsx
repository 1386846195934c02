import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, renderRouter, screen } from "expo-router/testing-library";
import { queryClient } from "@/src/configs/query/queryClient";
import { deviceShelf } from "@/src/features/favourites/services/deviceShelf";
import { STORED } from "@/src/utils/storedKeys";

// Nothing listens on this port, as in airplane mode.
jest.mock("@/src/configs/api/settings", () => ({
  SERVER_ADDRESS: "http://127.0.0.1:1",
  REQUEST_DEADLINE_MS: 8000,
}));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "es", regionCode: "MX" }],
  getCalendars: () => [{ timeZone: "America/Tijuana" }],
}));
jest.mock("@/src/features/favourites/services/deviceShelf", () =>
  jest.requireActual("@/src/features/favourites/services/deviceShelf.web"),
);
jest.mock("@/src/features/widget/services/handOver", () => ({
  handOverToWidget: async () => undefined,
}));

const find = (text) => screen.findAllByText(text, {}, { timeout: 30_000 });

beforeEach(async () => {
  queryClient.clear();
  await AsyncStorage.clear();
});

test("check 1: a fresh install with no network shows the empty state and an offline banner", async () => {
  renderRouter("./app");
  expect(await find("Agrega un cruce favorito")).toHaveLength(1);
  expect(await find("Sin conexión.")).toHaveLength(1);
});

test("check 9: settings, favourites and replies in their first stored format open offline", async () => {
  const then = Date.now() - 40.5 * 60_000;
  const fetchedAt = new Date(then).toISOString();
  const reading = {
    portId: "250401",
    mode: "vehicle",
    lane: "ready",
    delayMin: 50,
    lanesOpen: 3,
    status: "open",
    observedAt: fetchedAt,
  };
  const queries = [
    [
      ["snapshot"],
      { fetchedAt, sourceUpdatedAt: fetchedAt, readings: [reading] },
    ],
    [["rate", "MXN"], { base: "USD", quote: "MXN", value: 18.25, fetchedAt }],
    [
      ["weather", "250401"],
      {
        portId: "250401",
        tempC: 10,
        condition: "clear",
        rainChancePct: 0,
        fetchedAt,
      },
    ],
  ].map(([queryKey, data]) => ({
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: {
      data,
      dataUpdatedAt: then,
      errorUpdatedAt: 0,
      error: null,
      status: "success",
      fetchStatus: "idle",
    },
  }));
  await AsyncStorage.setItem(
    STORED.replies,
    JSON.stringify({
      buster: "",
      timestamp: then,
      clientState: { mutations: [], queries },
    }),
  );
  await AsyncStorage.setItem(
    STORED.settings,
    JSON.stringify({
      lane: "ready",
      mode: "vehicle",
      units: "F",
      language: "es",
      appearance: "dark",
    }),
  );
  await deviceShelf.write([{ portId: "250401", addedAt: fetchedAt, order: 0 }]);

  renderRouter("./app");
  for (const text of [
    "50 min",
    "1 USD = 18.25 MXN",
    /50 °F · hace 4\d min/,
    /Sin conexión. Actualizado hace 4\d min/,
  ]) {
    expect(await find(text)).toHaveLength(1);
  }
});

test("a crossing link at a cold start has Home behind it, and an unknown one is explained", async () => {
  renderRouter("./app", { initialUrl: "/crossing/260201x" });
  expect(await find("No encontramos ese cruce")).toHaveLength(1);
  act(() => router.replace("/crossing/2606-sasabe"));
  expect(await find("CBP no publica tiempos aquí")).toHaveLength(1);
  act(() => router.back());
  expect(await find("Agrega un cruce favorito")).toHaveLength(1);
});
