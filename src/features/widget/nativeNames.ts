/** Names that the app config, the app and the native widgets must agree on. */
export const APP_ID = "app.borderwait.mobile";
export const APP_GROUP = `group.${APP_ID}`;
export const ANDROID_WIDGETS = {
  small: "SmallWait",
  medium: "MediumWait",
} as const;
