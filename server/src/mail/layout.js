import escape from 'escape-html';

const FONT = "font-family:'IBM Plex Sans',Helvetica,Arial,sans-serif";

const codeBlock = (code) =>
  `<p style="margin:24px 0 0;padding:16px;border-radius:8px;background:#F1F3F5;text-align:center;font:600 28px 'JetBrains Mono',Menlo,monospace;letter-spacing:6px">${escape(code)}</p>`;

const button = ({ label, url }) =>
  `<p style="margin:24px 0 0"><a href="${escape(url)}" style="display:inline-block;padding:14px 20px;border-radius:8px;background:#0A0A0A;color:#FFFFFF;font-weight:600;text-decoration:none">${escape(label)}</a></p>`;

/** A message as plain text and as HTML. Every part of it is treated as text. */
export const layOut = ({ locale, subject, body, code, link, footer }) => ({
  text: [body, code, link?.url, footer].filter(Boolean).join('\n\n'),
  html: `<!doctype html>
<html lang="${locale}">
<body style="margin:0;padding:24px 16px;background:#F8F9FA;color:#0A0A0A;${FONT}">
  <div style="max-width:480px;margin:0 auto">
    <div style="padding:20px 24px;border-radius:12px 12px 0 0;background:#0A0A0A;color:#FFFFFF;font-size:14px;font-weight:900;letter-spacing:3px">&#x29B5; OUTTURN</div>
    <div style="padding:24px;border:1px solid #E5E7EB;border-top:0;border-radius:0 0 12px 12px;background:#FFFFFF">
      <h1 style="margin:0 0 8px;font-size:22px">${escape(subject)}</h1>
      <p style="margin:0;color:#4B5563;font-size:15px;line-height:22px">${escape(body)}</p>
      ${code ? codeBlock(code) : ''}${link ? button(link) : ''}
    </div>
    <p style="color:#5F6875;font-size:12px;text-align:center">${escape(footer)}</p>
  </div>
</body>
</html>`,
});
