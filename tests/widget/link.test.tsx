import "react-native-gesture-handler/jestSetup";
import { crossingLink } from "@border-wait/rules";
import { router } from "expo-router";
import { extractExpoPathFromURL } from "expo-router/build/fork/extractPathFromURL";
import { act, renderRouter, screen } from "expo-router/testing-library";
import en from "@/src/configs/translations/locales/en.json";

// A link must open with no connection and an empty phone.
jest.mock("@/src/configs/api/client", () => {
  const actual = jest.requireActual("@/src/configs/api/client");
  return {
    ...actual,
    backendClient: {
      get: () => Promise.reject(new actual.RequestFailure("offline")),
    },
  };
});
jest.mock("@/src/features/favourites/services/deviceShelf", () =>
  jest.requireActual("@/src/features/favourites/services/deviceShelf.web"),
);
jest.mock("@/src/features/widget/services/handOver", () => ({
  handOverToWidget: jest.fn(),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageCode: "en", languageTag: "en-US", regionCode: "US" },
  ],
  getCalendars: () => [{ timeZone: "America/Tijuana" }],
}));
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));
// The chart is loaded with import(), which jest cannot run.
jest.mock("react", () => ({
  ...jest.requireActual("react"),
  lazy: () => () => null,
}));
jest.mock("react-native-maps", () => ({}));

/** The test renderer takes a path, so the router's own step from a link to a path comes first. */
const routeOf = (portId: string) =>
  `/${extractExpoPathFromURL([], crossingLink(portId))}`;

test("the widget's link opens Detail from a cold start, and Back leads to Home", async () => {
  renderRouter("./app", { initialUrl: routeOf("250401") });
  await screen.findAllByText(/San Ysidro/, {}, { timeout: 10_000 });
  expect(screen).toHavePathname("/crossing/250401");
  await act(async () => router.back());
  expect(screen).toHavePathname("/");
});

test("a link to an unknown crossing gets a message", async () => {
  renderRouter("./app", { initialUrl: routeOf("999999") });
  await screen.findByText(en.common.notFound, {}, { timeout: 10_000 });
});
