// A browser has no widget, and so no tasks.
export {};
