import type { Dialogs } from '../../src/services/dialogs/Dialogs.ts';

function createTextElement(tagName: 'h2' | 'p' | 'button', textContent = ''): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

export function createBrowserDialogs(): Dialogs {
  return {
    requestChoice: ({ title, message, choices }) =>
      new Promise((resolve) => {
        const dialog = document.createElement('dialog');
        const buttons = choices.map(({ label }, index) =>
          Object.assign(createTextElement('button', label), {
            onclick: () => dialog.close(`choice-${index}`),
          }),
        );
        dialog.append(createTextElement('h2', title), createTextElement('p', message), ...buttons);
        dialog.onclose = () => {
          dialog.remove();
          resolve(
            choices.find((_choice, index) => dialog.returnValue === `choice-${index}`)?.value ??
              null,
          );
        };
        document.body.append(dialog);
        dialog.showModal();
      }),
  };
}
