import "react-native-svg";

// Phosphor's per-icon sources pass this prop.
declare module "react-native-svg" {
  interface SvgProps {
    className?: string;
  }
}
