import {act, fireEvent, screen} from '@testing-library/react-native';

/** Unlike `userEvent.press`, this does not wait for a minimum press duration of 130 ms. */
export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => fireEvent.press(element));
}

export async function pressButton(name: string | RegExp) {
  await pressElement(await screen.findByRole('button', {name}));
}

export async function chooseOption(menuName: string | RegExp, optionName: string | RegExp) {
  await pressButton(menuName);
  await pressElement(await screen.findByRole('radio', {name: optionName}));
}

/** Replaces the text of a field and leaves the field. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}
