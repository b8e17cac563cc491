import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for a control and presses it. A sheet's control takes precedence over an equal one below the sheet. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.findLast(isInModal) ?? controls.at(-1));
}

function isInModal(element) {
  return element !== null && (element.type === 'Modal' || isInModal(element.parent));
}

export async function enterText(label, text) {
  const elements = await screen.findAllByLabelText(label);
  fireEvent.changeText(
    elements.findLast((element) => element.type === 'TextInput'),
    text,
  );
}

export async function chooseOption(fieldLabel, optionName) {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  await pressControl(optionName, 'radio');
}

export function scanCode(text) {
  return enterText('Simulated code', text);
}

export async function takePhoto() {
  await pressControl('Add photo');
  await pressControl('Take photo');
  await waitForAbsence(() => screen.queryByLabelText('Take photo'));
}

/** Waits until `query` returns null. */
export function waitForAbsence(query) {
  return waitFor(() => {
    if (query() !== null) throw new Error(`element is still present: ${query}`);
  });
}
