import * as v from 'valibot';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = v.object({
  onboarded: v.boolean(),
  /** Local time as `HH:mm`, or null when the reminder is off. */
  dailyReminder: v.nullable(v.pipe(v.string(), v.isoTime())),
  weeklyReminder: v.boolean(),
  appearance: v.optional(v.picklist(APPEARANCES), 'system'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Appearance = Settings['appearance'];

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  dailyReminder: null,
  weeklyReminder: false,
  appearance: 'system',
};
