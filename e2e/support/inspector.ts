// Runs inside the page, as the global `inspector`. Each check gives one line for each fault that it finds.
import axe from 'axe-core';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'option', 'menuitem'];
const CONTROLS = `a[href], button, input, select, textarea, ${ROLES.map((role) => `[role=${role}]`).join()}`;
const SMALLEST_TARGET = 44;
const QUIET_MS = 60;
const PATIENCE_MS = 2000;

/** Resolves once the page has stopped changing, or has shown that it will not. */
export async function stillness(): Promise<void> {
  await document.fonts.ready;
  const start = performance.now();
  let changedAt = start;
  const observer = new MutationObserver(() => (changedAt = performance.now()));
  observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
  const isEnding = ({ playState, effect }: Animation): boolean =>
    playState === 'running' && effect?.getComputedTiming().endTime !== Infinity;
  for (let frames = 0; frames < 3 || performance.now() - changedAt < QUIET_MS; frames++) {
    await new Promise(requestAnimationFrame);
    if (document.getAnimations().some(isEnding)) changedAt = performance.now();
    if (performance.now() - start > PATIENCE_MS) break;
  }
  observer.disconnect();
}

async function violations(runOnly: axe.RunOnly): Promise<string[]> {
  const results = await axe.run({ runOnly, resultTypes: ['violations'], selectors: false, preload: false });
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary = '' }) => `${id}: ${html.slice(0, 200)} ${failureSummary.replace(/\s+/g, ' ')}`),
  );
}

export const wcag = (): Promise<string[]> => violations({ type: 'tag', values: WCAG_22_AA });

/** All of WCAG that another colour scheme can change. */
export const contrast = (): Promise<string[]> => violations({ type: 'rule', values: ['color-contrast'] });

export function targets(): string[] {
  return showing(CONTROLS).flatMap((control) => {
    const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
    const [across, down] = [Math.round(width), Math.round(height)];
    return Math.min(across, down) < SMALLEST_TARGET ? [`${nameOf(control)} is ${across}×${down}`] : [];
  });
}

/** Controls and text that no scrolling brings wholly into sight. Text that ends in an ellipsis is meant to. */
export function cutOff(): string[] {
  const controls = showing(CONTROLS).filter((control) =>
    isClipped(control.getBoundingClientRect(), control.parentElement),
  );
  const texts = showing('[dir]').filter((text) => !isAbridged(text) && isClipped(inkOf(text), text));
  return [...controls, ...texts].map((element) => `${nameOf(element)} is cut off`);
}

/** Controls in sight that a tap at their centre would miss. A toast is meant to lie over the page for a moment. */
export function covered(): string[] {
  return showing(CONTROLS).flatMap((control) => {
    const { left, top, width, height } = control.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    const sight = windowOnto(control);
    if (x <= sight.left + 1 || x >= sight.right - 1 || y <= sight.top + 1 || y >= sight.bottom - 1) return [];
    const hit = document.elementFromPoint(x, y);
    if (!hit || (control.closest('label') ?? control).contains(hit) || hit.closest('[role=status]')) return [];
    // A disabled control lets taps through to what holds it.
    if (control.matches(':disabled, [aria-disabled=true]') && hit.contains(control)) return [];
    return [`${nameOf(control)} lies under ${nameOf(hit.closest(CONTROLS) ?? hit)}`];
  });
}

/** Controls and text that show under the notch or the home bar. */
export function safeArea(): string[] {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'position: fixed; inset: env(safe-area-inset-top) 0 env(safe-area-inset-bottom)';
  const safe = probe.getBoundingClientRect();
  probe.remove();
  return showing(`${CONTROLS}, [dir]`).flatMap((element) => {
    const box = element.getBoundingClientRect();
    if (box.top >= safe.top && box.bottom <= safe.bottom) return [];
    const sight = windowOnto(element);
    const [top, bottom] = [Math.max(box.top, sight.top), Math.min(box.bottom, sight.bottom)];
    if (top >= bottom) return [];
    if (top < safe.top - 1) return [`${nameOf(element)} is under the notch`];
    return bottom > safe.bottom + 1 ? [`${nameOf(element)} is under the home bar`] : [];
  });
}

/** The part of the screen in which the element can show, once each box that scrolls or clips it has had its say. */
function windowOnto(element: Element): Record<'left' | 'top' | 'right' | 'bottom', number> {
  const frames = [new DOMRect(0, 0, innerWidth, innerHeight)];
  for (let frame = element.parentElement; frame && frame !== document.body; frame = frame.parentElement) {
    if (getComputedStyle(frame).overflow !== 'visible') frames.push(frame.getBoundingClientRect());
  }
  return {
    left: Math.max(...frames.map(({ left }) => left)),
    top: Math.max(...frames.map(({ top }) => top)),
    right: Math.min(...frames.map(({ right }) => right)),
    bottom: Math.min(...frames.map(({ bottom }) => bottom)),
  };
}

/** Only the topmost dialog counts while one is open. Boxes of a point or less are there for screen readers. */
function showing(selector: string): Element[] {
  const layer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  return [...layer.querySelectorAll(selector)].filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    const isHidden = !element.checkVisibility({ visibilityProperty: true }) || element.closest('[aria-hidden=true]');
    return !isHidden && (width > 1 || height > 1);
  });
}

function nameOf(element: Element): string {
  const name = element.getAttribute('aria-label') ?? element.textContent;
  return `${element.getAttribute('role') ?? element.localName} "${name.slice(0, 60)}"`;
}

function isAbridged(text: Element): boolean {
  const { textOverflow, webkitLineClamp } = getComputedStyle(text);
  const outer = text.parentElement?.closest('[dir]');
  return textOverflow === 'ellipsis' || webkitLineClamp !== 'none' || Boolean(outer && isAbridged(outer));
}

/** The box of the letters, less the room that a font keeps above and below them. */
function inkOf(text: Element): DOMRect {
  const range = document.createRange();
  range.selectNodeContents(text);
  const { x, y, width, height } = range.getBoundingClientRect();
  const leading = parseFloat(getComputedStyle(text).fontSize) / 4;
  return new DOMRect(x, y + leading, width, height - 2 * leading);
}

function isClipped(box: DOMRect, within: Element | null): boolean {
  if (box.width === 0) return false;
  const axes = [
    ['overflowX', 'left', 'right'],
    ['overflowY', 'top', 'bottom'],
  ] as const;
  return axes.some(([overflow, start, end]) => {
    for (let frame = within; frame; frame = frame.parentElement) {
      const mode = getComputedStyle(frame)[overflow];
      if (mode === 'auto' || mode === 'scroll') return false;
      if (mode === 'visible' && !frame.matches(CONTROLS)) continue;
      const edges = frame.getBoundingClientRect();
      if (box[start] < edges[start] - 1 || box[end] > edges[end] + 1) return true;
    }
    return false;
  });
}
