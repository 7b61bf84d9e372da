import type { Dialogs } from '../../../apps/mobile/src/services/types';

/** A `<dialog>` in place of the system alert. Unlike `window.confirm`, it shows in screenshots. */
export const browserDialogs: Dialogs = {
  requestConfirmation({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
    const dialog = document.createElement('dialog');
    dialog.className = 'confirmation';
    dialog.ariaLabel = title;

    const confirmButton = createButton(confirmLabel, 'dialog.confirm');
    confirmButton.classList.toggle('destructive', isDestructive === true);
    confirmButton.onclick = () => dialog.close('confirmed');
    const cancelButton = createButton(cancelLabel, 'dialog.cancel');
    cancelButton.onclick = () => dialog.close();

    dialog.append(
      createTextElement('h2', title),
      createTextElement('p', message ?? ''),
      confirmButton,
      cancelButton,
    );
    document.body.append(dialog);
    dialog.showModal();

    return new Promise((resolve) => {
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirmed');
      };
    });
  },
};

function createTextElement(tagName: string, text: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  return element;
}

function createButton(label: string, testId: string): HTMLElement {
  const button = createTextElement('button', label);
  button.dataset.testid = testId;
  return button;
}
