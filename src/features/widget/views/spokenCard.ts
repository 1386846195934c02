import { widgetLookAt, type WidgetCard } from "@border-wait/rules";

export function spokenCard(card: WidgetCard, now: number): string {
  // The note opens with the trend's arrow, which its word already says.
  const note = widgetLookAt(card, now)
    .note.replace(/^.\uFE0E /, "")
    .replace("\n", ". ");
  return `${card.label} ${note}`.trim();
}
