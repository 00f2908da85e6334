import { Refusal } from '@form-approval/core';
import type { App } from './route';

const MAX_JSON_DEPTH = 32;
/** An escaped backslash or a whole surrogate pair, which stay; or else NUL or half a pair. */
const JSON_ESCAPES = /(\\\\|\\ud[89ab][\da-f]{2}\\ud[c-f][\da-f]{2})|\\u(?:0000|d[89a-f][\da-f]{2})/gi;

/**
 * PostgreSQL cannot hold NUL, and neither database holds half a surrogate pair, so both become U+FFFD. JSON bodies and
 * addresses arrive that way already. Use this for text from uploads.
 */
export function storableText(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '\ufffd');
}

export function storableUrl(url: string): string {
  return url.replaceAll('%00', '%EF%BF%BD');
}

export function readJsonBodies(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();

  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') {
      done(null);
      return;
    }
    const storable = text.replace(JSON_ESCAPES, (_escape, kept?: string) => kept ?? '\ufffd');
    void parseJson(request, storable, (error, body: unknown) => {
      if (error) done(new Refusal('invalid', 'The body is not valid JSON.'));
      else if (isDeeperThan(MAX_JSON_DEPTH, body))
        done(new Refusal('invalid', `JSON may nest at most ${MAX_JSON_DEPTH} deep.`));
      else done(null, body);
    });
  });

  // Some clients label even an empty body as a form.
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, bytes, done) => {
    done(bytes.length === 0 ? null : new Refusal('invalid', 'Send the body as application/json.'));
  });
}

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}
