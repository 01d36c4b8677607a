import type { Question } from '../../src/device/device';
import { element } from './browser-element';

export function askInDialog<Value extends string>(question: Question<Value>) {
  const { title, message = '', choices, dismissLabel } = question;
  return new Promise<Value | null>((resolve) => {
    function close(value: Value | null) {
      dialog.remove();
      resolve(value);
    }
    const dialog = element('dialog', { role: 'alertdialog', oncancel: () => close(null) });
    dialog.append(
      element('h2', { textContent: title }),
      element('p', { textContent: message }),
      ...[...choices, { label: dismissLabel, value: null }].map(({ label, value }) =>
        element('button', { textContent: label, onclick: () => close(value) }),
      ),
    );
    document.body.append(dialog);
    dialog.showModal();
  });
}
