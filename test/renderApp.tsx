import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { App } from '@/App';
import type { Services } from '@/infrastructure/services/services';
import { clearDialogQueue, DialogHost } from '@dev/standIns/DialogHost';
import { DATE_PICKER_LABEL } from '@dev/standIns/TextDatePicker';

type TextMatch = string | RegExp;
type Element = ReturnType<typeof screen.getByText>;

/** React Navigation updates its state this long after a tab mounts or changes. */
export const TAB_TRANSITION_MS = 50;

/** Lets pending promises, and the state updates that they cause, finish. */
export async function flushUpdates(delayMs = 0): Promise<void> {
  await act(() => new Promise<void>((resolve) => setTimeout(resolve, delayMs)));
  // A FlashList that has just mounted updates once more on the next frame.
  await act(() => new Promise<void>((resolve) => setTimeout(resolve)));
}

/** Starts the real app on `services` and waits for its first screen. */
export async function renderApp({ services }: { services: Services }): Promise<void> {
  clearDialogQueue();
  render(
    <>
      <App services={services} />
      <DialogHost />
    </>,
  );
  await flushUpdates();
  await flushUpdates(TAB_TRANSITION_MS);
}

async function pressElement(element: Element): Promise<void> {
  fireEvent.press(element);
  await flushUpdates();
}

export async function pressButton(name: TextMatch): Promise<void> {
  await pressElement(await screen.findByRole('button', { name }));
}

export async function pressDialogButton(name: TextMatch): Promise<void> {
  await pressElement(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

export async function openTab(name: string): Promise<void> {
  await pressElement(await screen.findByRole('tab', { name }));
  await flushUpdates(TAB_TRANSITION_MS);
}

/** Selects a segment, or a row of an open option sheet. */
export async function selectOption(name: TextMatch): Promise<void> {
  await pressElement(await screen.findByRole('radio', { name }));
}

export async function enterText(label: TextMatch, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens the date field whose label matches `name` and picks `date`. */
export async function pickDate(name: RegExp, date: string): Promise<void> {
  await pressButton(name);
  await enterText(DATE_PICKER_LABEL, date);
  await pressButton('Done');
}
