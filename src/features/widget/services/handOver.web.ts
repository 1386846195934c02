import type { HandOver } from "./widgetState";

/** A browser has no widget. */
export async function handOverToWidget(_input: HandOver): Promise<void> {}
