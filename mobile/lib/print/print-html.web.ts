import { toDocument, type Html } from './html';

let lastFrame: HTMLIFrameElement | undefined;

/** On the web, expo-print would print the app's own page, so the document gets a hidden frame. */
export async function printHtml(title: string, body: Html): Promise<void> {
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  frame.title = title;
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = toDocument(title, body);
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
