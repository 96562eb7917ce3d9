import type { AlertGateway } from '../../src/gateways/alerts';

function createTextElement(tagName: 'h2' | 'p' | 'button', text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

export const browserAlertGateway: AlertGateway = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      const dialog = Object.assign(document.createElement('dialog'), { role: 'alertdialog' });
      dialog.append(createTextElement('h2', title), createTextElement('p', message));
      for (const label of [cancelLabel, confirmLabel]) {
        dialog.appendChild(createTextElement('button', label)).onclick = () => dialog.close(label);
      }
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === confirmLabel);
      };
      document.body.appendChild(dialog).showModal();
    }),
};
