import type { TFunction } from 'i18next';

import type { IssuedTagCode } from '@/api/types';
import illustrationSources from '@/components/ui/illustrationSources.json';
import { lightColors as colors } from '@/theme/colors';
import { escapeHtml } from '@/utils/escapeHtml';
import { formatShortAddress } from '@/utils/tagChoice';

import { buildQrCodeSvg } from './qrCode';

export const LABEL_STEPS = ['print', 'cut', 'attach'] as const;

/** The finder's language is unknown, so a label carries both of the app's. */
const LABEL_LANGUAGES = ['en', 'fr'] as const;

// No backgrounds: iOS may omit them when it renders a PDF.
const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body { color: ${colors.text}; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1 { font-size: 17pt; overflow-wrap: anywhere; }
  ol { margin: 3mm 0 10mm; padding-left: 5mm; color: ${colors.secondaryText}; }
  svg { display: block; }
  .label { border: 0.3mm dashed ${colors.inputBorder}; border-radius: 3mm; }
  .code { color: ${colors.link}; font-weight: 700; letter-spacing: 0.04em; white-space: nowrap; }
  .address { overflow-wrap: anywhere; }
  .card { width: 86mm; min-height: 54mm; padding: 3mm; }
  .columns { display: flex; align-items: center; gap: 2mm; }
  .columns > svg { flex: none; width: 40mm; height: 40mm; }
  .brand { display: flex; align-items: center; gap: 1mm; font-size: 11pt; font-weight: 800; }
  .brand svg { width: 6mm; height: 6mm; }
  .prompt { margin: 1.5mm 0; font-size: 7pt; line-height: 1.2; }
  .prompt b { display: block; font-size: 9.5pt; }
  .card .code { font-size: 11pt; }
  .card .address { margin-top: 1.5mm; font-size: 9pt; text-align: center; }
  .stickers { display: flex; gap: 6mm; margin-top: 16mm; }
  .sticker { width: 40mm; padding: 2mm; font-size: 6.5pt; text-align: center; }
  .sticker svg { width: 30mm; height: 30mm; margin: auto; }
  .sticker .code { font-size: 9pt; }
`;

/** The title and message that ask a finder to scan, in each label language. */
function getFinderPrompts(t: TFunction) {
  return LABEL_LANGUAGES.map((lng) => ({
    title: t('tags.label.finderTitle', { lng }),
    message: t('tags.label.finderMessage', { lng }),
  }));
}

/**
 * A page with one label for a luggage tag holder and two for small items. `itemName` appears only
 * outside the cut lines, because a finder must not learn it.
 */
export function buildLabelSheetHtml(t: TFunction, tag: IssuedTagCode, itemName: string): string {
  const qrCode = buildQrCodeSvg(tag.url);
  const code = `<p class="code">${escapeHtml(tag.tagCode)}</p>`;
  const address = `<p class="address">${escapeHtml(formatShortAddress(tag.url))}</p>`;
  // The full address does not fit on a small label. The site's home page accepts the code.
  const host = `<p class="address">${escapeHtml(new URL(tag.url).host)}</p>`;
  const steps = LABEL_STEPS.map((step) => `<li>${escapeHtml(t(`tags.label.steps.${step}`))}</li>`);
  const prompts = getFinderPrompts(t);
  const fullPrompts = prompts.map(
    ({ title, message }) =>
      `<p class="prompt"><b>${escapeHtml(title)}</b>${escapeHtml(message)}</p>`,
  );
  const shortPrompt = escapeHtml(prompts.map(({ title }) => title).join(' · '));
  const sticker = `<div class="label sticker"><b>${shortPrompt}</b>${qrCode}${code}${host}</div>`;

  return `<!doctype html>
    <meta charset="utf-8">
    <title>${escapeHtml(tag.tagCode)}</title>
    <style>${STYLES}</style>
    <h1>${escapeHtml(t('tags.label.sheetTitle', { name: itemName }))}</h1>
    <ol>${steps.join('')}</ol>
    <div class="label card">
      <div class="columns">
        ${qrCode}
        <div>
          <p class="brand">${illustrationSources.logo}Revoir</p>
          ${fullPrompts.join('')}
          ${code}
        </div>
      </div>
      ${address}
    </div>
    <div class="stickers">${sticker}${sticker}</div>`;
}
