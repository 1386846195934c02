import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import { is } from "valibot";
import { STORED } from "@/src/utils/storedKeys";
import { REPLY_SHAPES } from "./queries";
import { queryClient } from "./queryClient";

/** Android cannot read back a stored value over 2 MB. */
const MAX_CHARACTERS = 1_800_000;

type StoredQuery = PersistedClient["clientState"]["queries"][number];

function withQueries(
  client: PersistedClient,
  queries: StoredQuery[],
): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

function serialize(client: PersistedClient, favouriteIds: string[]): string {
  const isEssential = ({ queryKey: [kind, id] }: StoredQuery): boolean =>
    kind === "snapshot" ||
    kind === "rate" ||
    favouriteIds.includes(id as string);
  let room = MAX_CHARACTERS;
  const kept = client.clientState.queries
    .filter(isEssential)
    // Stats are by far the largest, so they are the first to go.
    .sort(
      (a, b) =>
        Number(a.queryKey[0] === "stats") - Number(b.queryKey[0] === "stats"),
    )
    .filter(({ state }) => (room -= JSON.stringify(state.data).length) > 0)
    // A failed refresh is not carried into the next launch.
    .map((query): StoredQuery => ({
      ...query,
      state: {
        ...query.state,
        status: "success",
        error: null,
        errorUpdatedAt: 0,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify(withQueries(client, kept));
}

function deserialize(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  const isSound = ({ queryKey, state }: StoredQuery): boolean =>
    Number.isFinite(state.dataUpdatedAt) &&
    is(REPLY_SHAPES[queryKey[0] as keyof typeof REPLY_SHAPES], state.data);
  return withQueries(client, client.clientState.queries.filter(isSound));
}

/** Restores the replies of any age, then keeps them stored. A damaged cache is dropped. */
export async function keepRepliesOnDevice(
  favouriteIds: () => string[],
): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORED.replies,
    serialize: (client) => serialize(client, favouriteIds()),
    deserialize,
  });
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
  }).catch(() => undefined);
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) => state.data !== undefined,
    },
  });
}
