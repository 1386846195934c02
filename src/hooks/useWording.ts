import {
  MINUTE,
  WORDS,
  ageInMinutes,
  daysAhead,
  formatClock,
  formatDuration,
  formatWeekday,
  type LanguageCode,
} from "@border-wait/rules";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

const MINUTES_IN_TWO_DAYS = 2880;

export interface Wording {
  t: TFunction;
  language: LanguageCode;
  words: (typeof WORDS)[LanguageCode];
  /** "las 6:45", with the weekday when it is not today. */
  clock(time: number, now: number): string;
  /** "hace 2 min" */
  age(since: string, now: number): string;
}

export function useWording(): Wording {
  const { t, i18n } = useTranslation();
  const language = i18n.language as LanguageCode;
  return {
    t,
    language,
    words: WORDS[language],
    clock(time, now) {
      const digits = formatClock(Math.floor(time / MINUTE) * MINUTE, language);
      const phrase = t(
        digits.startsWith("1:") ? "time.oneOClock" : "time.clock",
        { digits },
      );
      return daysAhead(time, now) === 0
        ? phrase
        : `${phrase} (${formatWeekday(time, language)})`;
    },
    age(since, now) {
      const minutes = ageInMinutes(since, now);
      const span =
        minutes < MINUTES_IN_TWO_DAYS
          ? formatDuration(minutes)
          : t("time.days", { days: Math.floor(minutes / 1440) });
      return t("time.ago", { span });
    },
  };
}
