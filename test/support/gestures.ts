import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

/** Waits for a control to be there and enabled, then presses it. Of several, the last is the one on top. */
export async function tap(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function flip(label, isOn) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
}

/** Scrolls the screen's list to its end, and gives its length before and after the next page arrives. */
export async function scrollToEnd() {
  const list = () => screen.UNSAFE_getByType(FlatList);
  const before = list().props.data.length;
  fireEvent(list(), 'endReached');
  await waitFor(() => expect(list().props.data.length).toBeGreaterThan(before));
  return { before, after: list().props.data.length };
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export async function expectTextToGo(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Waits until what the server holds has these fields. */
export async function expectStored(read, fields) {
  await waitFor(async () => expect(await read()).toMatchObject(fields));
}
