import { act, waitFor } from '@testing-library/react-native';
import type { DialogRequest } from '../../src/services/dialogs/Dialogs.ts';

export function createFakeDialogs() {
  const openDialogs = [];

  async function findDialog(): Promise<DialogRequest<unknown>> {
    await waitFor(() => expect(openDialogs).not.toHaveLength(0));
    return openDialogs[0];
  }

  return {
    openDialogs,
    findDialog,
    requestChoice: (request) => new Promise((resolve) => openDialogs.push({ ...request, resolve })),
    /** Waits for a dialog and presses its button named `label`. */
    async answerDialog(label: string) {
      const { title, choices } = await findDialog();
      const choice = choices.find((candidate) => candidate.label === label);
      if (!choice) throw new Error(`Dialog "${title}" has no choice labelled "${label}"`);
      await act(async () => openDialogs.shift().resolve(choice.value));
    },
  };
}
