import type { Outlook } from "@border-wait/rules";

class Average {
  count = 0;
  private sum = 0;

  add(value: number | boolean): void {
    this.count += 1;
    this.sum += Number(value);
  }

  get value(): number {
    return this.sum / this.count;
  }
}

const fixed = (value: number, digits = 1): string =>
  Number.isFinite(value) ? value.toFixed(digits) : "-";
const percent = ({ value, count }: Average): string =>
  count > 0 ? `${fixed(value * 100)}%` : "-";

function table(rows: string[][]): string {
  const widths = rows[0]!.map((_, column) =>
    Math.max(...rows.map((row) => row[column]!.length)),
  );
  return rows
    .map((row) =>
      row.map((cell, column) => cell.padStart(widths[column]!)).join("  "),
    )
    .join("\n");
}

/** The record of a yes-or-no call that the line will be shorter in an hour. */
class CallRecord {
  private readonly made = new Average();
  private readonly right = new Average();
  private readonly drop = new Average();

  add(called: boolean, dropMin: number): void {
    this.made.add(called);
    if (!called) return;
    this.right.add(dropMin > 0);
    this.drop.add(dropMin);
  }

  cells(): string[] {
    return [percent(this.made), percent(this.right), fixed(this.drop.value)];
  }
}

const averages = <Name extends string>(
  ...names: Name[]
): Record<Name, Average> =>
  Object.fromEntries(names.map((name) => [name, new Average()])) as Record<
    Name,
    Average
  >;

export const SCORED_HOURS = [1, 2, 3, 6];
export const WINDOWS_COMPARED = [4, 8, 12, 16, 26];

/** Adds up how the forecasts for one group of lanes fared. */
export class Scorecard {
  private readonly horizons = SCORED_HOURS.map(() =>
    averages("noChange", "usual", "ours", "inRange"),
  );
  private readonly windows = WINDOWS_COMPARED.map(() => new Average());
  private readonly easing = new CallRecord();
  private readonly advice = new CallRecord();

  constructor(private readonly title: string) {}

  addForecast(
    { currentMin, points }: Outlook,
    index: number,
    usualMin: number,
    outcomeMin: number,
  ): void {
    const { predictedMin, lowMin, highMin } = points[index]!;
    const { noChange, usual, ours, inRange } = this.horizons[index]!;
    noChange.add(Math.abs(currentMin - outcomeMin));
    usual.add(
      Math.abs((Number.isNaN(usualMin) ? currentMin : usualMin) - outcomeMin),
    );
    ours.add(Math.abs(predictedMin - outcomeMin));
    inRange.add(outcomeMin >= lowMin && outcomeMin <= highMin);
  }

  addNextHour(
    { currentMin, easing }: Outlook,
    advisedWait: boolean,
    usualByWindow: number[],
    outcomeMin: number,
  ): void {
    this.easing.add(easing, currentMin - outcomeMin);
    this.advice.add(advisedWait, currentMin - outcomeMin);
    if (usualByWindow.some(Number.isNaN)) return;
    usualByWindow.forEach((usualMin, index) =>
      this.windows[index]!.add(Math.abs(usualMin - outcomeMin)),
    );
  }

  toString(): string {
    const errors = this.horizons.map(
      ({ noChange, usual, ours, inRange }, index) => [
        `${SCORED_HOURS[index]} h`,
        String(ours.count),
        ...[noChange, usual, ours].map(({ value }) => fixed(value, 2)),
        fixed(ours.value / Math.min(noChange.value, usual.value), 3),
        percent(inRange),
      ],
    );
    return [
      `${this.title}: mean absolute error in minutes`,
      table([
        [
          "Ahead",
          "Lane-hours",
          "No change",
          "12-week average",
          "Outlook",
          "Of the better",
          "In range",
        ],
        ...errors,
      ]),
      table([
        ["Call", "Made in", "Shorter in 1 h", "Mean drop"],
        ["easing", ...this.easing.cells()],
        ["wait_30", ...this.advice.cells()],
      ]),
      table([
        ["Window, weeks", ...WINDOWS_COMPARED.map(String)],
        [
          "Error of the usual",
          ...this.windows.map(({ value }) => fixed(value, 2)),
        ],
      ]),
    ].join("\n\n");
  }
}
