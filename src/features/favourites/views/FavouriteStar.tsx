import { MAX_FAVOURITES, portName, type Port } from "@border-wait/rules";
import { selectionAsync } from "expo-haptics";
import { StarIcon } from "phosphor-react-native/src/icons/Star";
import type { ReactElement } from "react";
import { IconButton } from "@/src/components/ui/IconButton";
import { usePalette } from "@/src/contexts/PaletteContext";
import { showNotice } from "@/src/hooks/useNotice";
import { useWording } from "@/src/hooks/useWording";
import { FavouritesFull } from "../services/FavouritesService";
import { favourites, useFavourites } from "../useFavourites";

export function FavouriteStar({ port }: { port: Port }): ReactElement {
  const { t, language } = useWording();
  const { accent, muted } = usePalette();
  const starred = useFavourites(({ ports }) => ports.includes(port));

  function toggle(): void {
    selectionAsync().catch(() => undefined);
    (starred ? favourites.remove(port) : favourites.add(port)).catch(
      (error: unknown) =>
        showNotice(
          error instanceof FavouritesFull
            ? t("favourites.limit", { max: MAX_FAVOURITES })
            : t("common.saveFailed"),
        ),
    );
  }

  return (
    <IconButton
      label={t(starred ? "favourites.remove" : "favourites.add", {
        name: portName(port, language),
      })}
      onPress={toggle}
    >
      <StarIcon
        size={26}
        color={starred ? accent : muted}
        weight={starred ? "fill" : "regular"}
      />
    </IconButton>
  );
}
