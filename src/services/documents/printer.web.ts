import type { Printer } from './types';

/** Only some browsers wait for their print dialog, so a frame stays until the next one is needed. */
let frame: HTMLIFrameElement | undefined;

export const printer: Printer = {
  async print({ html, fileName }) {
    frame?.remove();
    const own = (frame = document.createElement('iframe'));
    own.sandbox.add('allow-same-origin', 'allow-modals');
    own.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    own.srcdoc = html;
    await new Promise((loaded) => {
      own.onload = loaded;
      document.body.append(own);
    });

    const view = own.contentWindow;
    if (!view?.document.body.textContent) return null;
    return {
      discard: () => Promise.resolve(own.remove()),
      deliver() {
        // Browsers name the PDF after a title: some the frame's, and some the page's.
        const { title } = document;
        document.title = view.document.title = fileName.replace(/\.pdf$/, '');
        view.print();
        document.title = title;
        return Promise.resolve();
      },
    };
  },
};
