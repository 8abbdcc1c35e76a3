const SHOWN_MS = 6000;

/** What stands for a phone's notification in the browser. */
export function showBanner({ title, body }) {
  const banner = Object.assign(document.createElement('aside'), {
    role: 'status',
    innerText: `PUSH\n${title}\n${body}`,
  });
  banner.style.cssText = `position: fixed; right: 16px; bottom: 84px; z-index: 10000; width: 256px; padding: 12px 16px;
    border-radius: 12px; background: #0A0A0A; color: #FFFFFF; font: 13px/19px Text, system-ui; pointer-events: none`;
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_MS);
}
