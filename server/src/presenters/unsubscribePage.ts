import type { Context } from '../context';
import { getTranslator } from '../localization/translator';

const STYLES = `
  :root { color-scheme: light dark; --page: #fff; --text: #0f1419; --muted: #536471; --accent: #0b6fb0 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #000; --text: #fff; --muted: #8b98a5; --accent: #1da1f2 }
  }
  body { max-width: 340px; margin: 20vh auto 0; padding: 16px; background: var(--page);
    color: var(--text); font: 15px/20px system-ui, sans-serif; text-align: center }
  h1 { font-size: 20px; line-height: 26px }
  p { color: var(--muted) }
  a { display: inline-block; padding: 12px; color: var(--accent); font-weight: 700 }
  button { min-height: 44px; padding: 0 24px; border: 0; border-radius: 22px; cursor: pointer;
    background: var(--accent); color: var(--page); font: inherit; font-weight: 700 }`;

/** Needs no script and no sign-in. It interpolates catalogue text only, so nothing is escaped. */
export function presentUnsubscribePage({ language }: Context, step: 'confirm' | 'done'): string {
  const t = getTranslator(language);
  const title = t(`notifications.unsubscribe.${step}.title`);
  const form = `<form method="post"><button>${t('notifications.unsubscribe.button')}</button></form>`;
  return `<!doctype html>
    <html lang="${language}">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title}</title>
      <style>${STYLES}</style>
      <main>
        <h1>${title}</h1>
        <p>${t(`notifications.unsubscribe.${step}.text`)}</p>
        ${step === 'confirm' ? form : ''}
        <a href="/app/profile">${t('notifications.unsubscribe.openProfile')}</a>
      </main>
    </html>`;
}
