import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { STORED } from "@/src/utils/storedKeys";
import type { FavouriteShelf } from "./favouriteShelf";

const storedShape = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({ portId: v.string(), addedAt: v.string(), order: v.number() }),
  ),
);

// SQLite in a browser is large, and fails in a second tab.
export const deviceShelf: FavouriteShelf = {
  async read() {
    const stored = v.safeParse(
      storedShape,
      await AsyncStorage.getItem(STORED.webFavourites),
    );
    return stored.success ? stored.output : [];
  },
  write: (favourites) =>
    AsyncStorage.setItem(STORED.webFavourites, JSON.stringify(favourites)),
};
