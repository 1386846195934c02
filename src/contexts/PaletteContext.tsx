import { StatusBar } from "expo-status-bar";
import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { useColorScheme } from "react-native";
import { usePreferences } from "@/src/hooks/usePreferences";
import { PALETTES, type Palette } from "@/src/styles/theme/palette";

const PaletteContext = createContext<Palette>(PALETTES.dark);

export function PaletteProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const system = useColorScheme() === "light" ? "light" : "dark";
  const scheme = appearance === "system" ? system : appearance;
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
