import type { Port } from "@border-wait/rules";
import { create } from "zustand";
import { FavouritesService } from "./services/FavouritesService";
import { deviceShelf } from "./services/deviceShelf";

export const useFavourites = create<{ ports: Port[] }>(() => ({ ports: [] }));

export const favourites = new FavouritesService(
  deviceShelf,
  () => Date.now(),
  (ports) => useFavourites.setState({ ports }),
);
