import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import advancedFormat from 'dayjs/plugin/advancedFormat';
import isoWeek from 'dayjs/plugin/isoWeek';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import weekOfYear from 'dayjs/plugin/weekOfYear';
import weekYear from 'dayjs/plugin/weekYear';

// These plugins add the Moment tokens for ordinals, quarters, weeks and localised dates.
for (const plugin of [advancedFormat, isoWeek, localizedFormat, weekOfYear, weekYear]) {
  dayjs.extend(plugin);
}

const VARIABLE_PATTERN = /\{\{ ?(title|date|time)(?::([^{}\r\n]*))? ?\}\}/gi;

/** The current time, and the language of month and weekday names. */
export interface DateContext {
  now: number;
  language: string;
}

interface TemplateContext extends DateContext {
  title: string;
  dateFormat: string;
  timeFormat: string;
}

export function formatMomentDate(format: string, { now, language }: DateContext): string {
  return dayjs(now).locale(language).format(format);
}

/** Substitutes `{{title}}`, `{{date}}` and `{{time}}`. All other text stays as it is. */
export function renderTemplate(templateText: string, context: TemplateContext): string {
  return templateText.replace(VARIABLE_PATTERN, (_, name: string, format: string | undefined) => {
    const variableName = name.toLowerCase();
    if (variableName === 'title') return context.title;
    const defaultFormat = variableName === 'date' ? context.dateFormat : context.timeFormat;
    return formatMomentDate(format?.trim() || defaultFormat, context);
  });
}
