import type { ParseKeys } from 'i18next';

/** The chapters in reading order, with the states that test/screens/guide.screens.ts captures. */
export const CHAPTER_SCREENSHOTS = {
  account: ['sign-up', 'onboarding'],
  items: ['dashboard', 'item-form'],
  linkTag: ['link-tag'],
  makeTag: ['label'],
  finder: ['finder-page'],
  conversation: ['conversation'],
  map: ['map'],
  loss: ['item-lost'],
  claim: ['claim'],
  flights: ['flights'],
  tracker: ['tracker'],
  offline: ['offline'],
  settings: ['settings'],
} as const;

export type ChapterId = keyof typeof CHAPTER_SCREENSHOTS;

/** Returns the app's own text for `key` as bold HTML, so that the guide matches the screens. */
export type FormatLabel = (key: ParseKeys) => string;

interface Topic {
  title: string;
  text: string;
}

export interface Chapter extends Topic {
  steps: string[];
  note: string;
}

/** Every string is an HTML fragment. */
export interface GuideText {
  introduction: { title: string; steps: [Topic, Topic, Topic] };
  contentsTitle: string;
  chapters: Record<ChapterId, Chapter>;
  limits: Topic & { topics: Topic[] };
}
