import { screen } from '@testing-library/react-native';
import { enterText, pressControl, waitForAbsence } from '../support/app-actions';

/** Starts on Home. */
export async function fillHazardForm(title) {
  await pressControl('Report hazard');
  await enterText('What is wrong?', title);
}

/** Starts and ends on Home. */
export async function submitHazard(title) {
  await fillHazardForm(title);
  await pressControl('Submit');
  await waitForAbsence(() => screen.queryByDisplayValue(title));
}

/** The titles on the server, sorted alphabetically. */
export async function listHazardTitles(plant) {
  const { items } = await plant.admin.get('/hazards');
  return items.map(({ title }) => title).sort();
}
