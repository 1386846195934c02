export { default } from "@/src/features/shell/views/AppShell";

// A link straight to a crossing still has Home behind it.
export const unstable_settings = { anchor: "(tabs)" };
