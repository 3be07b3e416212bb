import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '@/api/types';
import illustrations from '@/components/ui/illustrationSources.json';
import { createI18n } from '@/i18n/createI18n';
import { escapeHtml } from '@/utils/escapeHtml';

import { CHAPTER_SCREENSHOTS, type Chapter, type ChapterId, type GuideText } from './chapters';
import { createEnglishText } from './en';
import { createFrenchText } from './fr';

const TEXT_FACTORIES = { en: createEnglishText, fr: createFrenchText };
const CHAPTER_IDS = Object.keys(CHAPTER_SCREENSHOTS) as ChapterId[];
const FONT_FACES = { 400: '400Regular', 600: '600SemiBold', 800: '800ExtraBold' };

function renderList<Entry>(
  entries: readonly Entry[],
  renderEntry: (entry: Entry, index: number) => string,
) {
  return entries.map(renderEntry).join('');
}

function renderFontFaces(): string {
  return renderList(Object.entries(FONT_FACES), ([weight, name]) => {
    const fontPath = require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
    const source = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
    return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(${source}); }`;
  });
}

function renderCover(title: string, tagline: string): string {
  return `<section class="cover">
    <p class="wordmark">${illustrations['logo-inverse']}Revoir</p>
    <h1>${title}</h1>
    <p class="tagline">${tagline}</p>
    <div class="luggage">${illustrations.backpack}${illustrations.suitcase}${illustrations.bag}</div>
  </section>`;
}

function renderContents({ introduction, contentsTitle, chapters, limits }: GuideText): string {
  const stepIllustrations = [illustrations.logo, illustrations.backpack, illustrations.suitcase];
  const links = [...CHAPTER_IDS.map((id) => [id, chapters[id].title]), ['limits', limits.title]];
  return `<section>
    <h2>${introduction.title}</h2>
    <div class="overview">${renderList(
      introduction.steps,
      ({ title, text }, index) =>
        `<div>${stepIllustrations[index]}<h3>${title}</h3><p>${text}</p></div>`,
    )}</div>
    <h2>${contentsTitle}</h2>
    <nav>${renderList(links, ([id, title]) => `<a href="#${id}">${title}</a>`)}</nav>
  </section>`;
}

function renderChapter(
  id: ChapterId,
  chapter: Chapter,
  screenshotUrls: Map<string, string>,
): string {
  const screenshots = CHAPTER_SCREENSHOTS[id];
  return `<section id="${id}" class="${screenshots.length > 1 ? 'wide-figure' : ''}">
    <header><h2>${chapter.title}</h2><p>${chapter.text}</p></header>
    <figure>${renderList(screenshots, (name) => `<img alt="" src="${screenshotUrls.get(name)}">`)}</figure>
    <ol>${renderList(chapter.steps, (step) => `<li>${step}</li>`)}</ol>
    <aside>${chapter.note}</aside>
  </section>`;
}

function renderLimits({ title, text, topics }: GuideText['limits']): string {
  return `<section id="limits">
    <header><h2>${title}</h2><p>${text}</p></header>
    ${renderList(topics, (topic) => `<article><h3>${topic.title}</h3><p>${topic.text}</p></article>`)}
  </section>`;
}

/** A self-contained document with one `section` a page. `screenshotUrls` is keyed by screenshot name. */
export function renderGuide(language: Language, screenshotUrls: Map<string, string>): string {
  const { t } = createI18n(language);
  const text = TEXT_FACTORIES[language]((key) => `<b>${escapeHtml(t(key))}</b>`);
  const title = t('settings.guide.title');
  const pages = [
    renderCover(title, t('common.tagline')),
    renderContents(text),
    ...CHAPTER_IDS.map((id) => renderChapter(id, text.chapters[id], screenshotUrls)),
    renderLimits(text.limits),
  ];
  return `<!doctype html>
    <html lang="${language}">
      <title>Revoir · ${title}</title>
      <style>${renderFontFaces()}${readFileSync(path.join(__dirname, 'guide.css'), 'utf8')}</style>
      <body>${pages.join('')}</body>
    </html>`;
}
