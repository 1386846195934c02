import { Platform } from "react-native";

// The files are embedded at build time: iOS knows them by PostScript name, Android by file name.
export const FONT =
  Platform.OS === "ios"
    ? { medium: "Poppins-Medium", bold: "Poppins-Bold" }
    : { medium: "Poppins_500Medium", bold: "Poppins_700Bold" };
