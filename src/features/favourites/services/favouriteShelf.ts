export interface Favourite {
  portId: string;
  addedAt: string;
  order: number;
}

/** Where favourites are kept. `write` replaces the whole list or nothing. */
export interface FavouriteShelf {
  read(): Promise<Favourite[]>;
  write(favourites: Favourite[]): Promise<void>;
}
