const MARKUP = Symbol('markup');

/** Markup that is safe to print. Only the `html` tag makes it, so users' text cannot get in unescaped. */
export interface Html {
  readonly [MARKUP]: string;
}

type Piece = Html | string | number | false | undefined | readonly Piece[];

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

function toMarkup(piece: Piece): string {
  if (piece === false || piece === undefined) return '';
  if (typeof piece !== 'object') return escapeHtml(String(piece));
  return MARKUP in piece ? piece[MARKUP] : piece.map(toMarkup).join('');
}

/** Escapes every inserted value, except other `html` and lists of it. */
export function html(literals: TemplateStringsArray, ...pieces: Piece[]): Html {
  return { [MARKUP]: literals.map((literal, index) => literal + toMarkup(pieces[index])).join('') };
}

/** A whole page. It uses the system's fonts, which cover every script, and may load and run nothing. */
export function toDocument(title: string, body: Html): string {
  return toMarkup(
    html`<!doctype html>
      <html>
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
          />
          <title>${title}</title>
          <style>
            @page {
              margin: 14mm;
            }
            body {
              margin: 0;
              font:
                10pt/1.4 system-ui,
                sans-serif;
              color: #11181c;
              overflow-wrap: break-word;
            }
          </style>
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}
