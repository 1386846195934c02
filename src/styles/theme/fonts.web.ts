import medium from "@fontsource/poppins/files/poppins-latin-500-normal.woff2";
import bold from "@fontsource/poppins/files/poppins-latin-700-normal.woff2";
import { FontDisplay, loadAsync } from "expo-font";

// Text shows at once in the system's face, and stays in it if these never arrive.
loadAsync({
  PoppinsMedium: { uri: medium, display: FontDisplay.SWAP },
  PoppinsBold: { uri: bold, display: FontDisplay.SWAP },
}).catch(() => undefined);

export const FONT = {
  medium: "PoppinsMedium, system-ui, sans-serif",
  bold: "PoppinsBold, system-ui, sans-serif",
};
