import "@/src/configs/translations";
import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { Suspense, lazy, useEffect, useState, type ReactElement } from "react";
import { QUERIES } from "@/src/configs/query/queries";
import { queryClient } from "@/src/configs/query/queryClient";
import { startRefresher } from "@/src/configs/query/refresher";
import { keepRepliesOnDevice } from "@/src/configs/query/replyCache";
import { PaletteProvider, usePalette } from "@/src/contexts/PaletteContext";
import {
  favourites,
  useFavourites,
} from "@/src/features/favourites/useFavourites";
import { useWidgetSubject } from "@/src/features/favourites/useWidgetSubject";
import { handOverToWidget } from "@/src/features/widget/services/handOver";
import { useNotice } from "@/src/hooks/useNotice";
import { restorePreferences, usePreferences } from "@/src/hooks/usePreferences";

const ToastHost = lazy(() => import("@/src/components/ui/ToastHost"));

/** True once the device's own data is read, so that the first frame is never an empty one. */
function useRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    const keeping = keepRepliesOnDevice(() =>
      useFavourites.getState().ports.map(({ id }) => id),
    );
    void Promise.allSettled([
      keeping,
      restorePreferences(),
      favourites.load(),
    ]).then(() => setRestored(true));
    return () => void keeping.then((stop) => stop());
  }, []);
  return restored;
}

function Screens(): ReactElement {
  const { page } = usePalette();
  const subject = useWidgetSubject();
  const language = usePreferences((preferences) => preferences.language);
  const { data: snapshot } = useQuery(QUERIES.snapshot);
  const noticed = useNotice(({ notice }) => notice !== undefined);
  useEffect(() => startRefresher(), []);
  useEffect(
    () => void handOverToWidget({ subject, language, snapshot }),
    [subject, language, snapshot],
  );
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: page },
        }}
      />
      <Suspense>{noticed && <ToastHost />}</Suspense>
    </>
  );
}

export default function AppShell(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <PaletteProvider>{useRestored() && <Screens />}</PaletteProvider>
    </QueryClientProvider>
  );
}
