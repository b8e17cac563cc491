import { createCertificate, EXPIRED_ON } from '@plant-safety/server/test/features/certificates/certificate-fixtures';
import { screen } from '@testing-library/react-native';
import { chooseOption, enterText, pressControl, takePhoto } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();

async function saveWithExpiryDate(date) {
  await pressControl(/^Expiry date:/);
  await enterText('Simulated picker', date);
  await pressControl('Save');
  await screen.findByText('Saved');
}

test('a safety officer adds a certificate with a photo', async () => {
  const plant = await server.createPlant();
  await launchApp(server, { user: plant.admin, url: '/certificates/new' });
  await chooseOption('Holder', plant.worker.name);
  await chooseOption('Kind', 'Electrician');
  await enterText('Number', 'EL-28533');
  await takePhoto();
  await saveWithExpiryDate('2030-05-01');

  const [certificate] = (await plant.worker.get('/certificates')).items;
  expect(certificate).toMatchObject({ holderId: plant.worker.id, kind: 'electrical', expiresOn: '2030-05-01' });
  expect(await plant.worker.sendRequest('GET', certificate.photoUrl)).toMatchObject({ status: 200 });
});

test('recording a renewal supersedes an expired certificate', async () => {
  const plant = await server.createPlant();
  const certificate = await createCertificate(plant, { expiresOn: EXPIRED_ON });
  await launchApp(server, { user: plant.admin, url: `/certificates/${certificate.id}` });
  await screen.findByText('Blocks permit work');

  await pressControl('Record a renewal');
  await saveWithExpiryDate('2030-01-11');

  expect(await screen.findByText('Valid until 11 Jan 2030')).toBeVisible();
  expect(screen.queryByText('Blocks permit work')).toBeNull();
});

test("the list's date filter applies to the expiry date", async () => {
  const plant = await server.createPlant();
  await createCertificate(plant, { kind: 'electrical', expiresOn: '2030-05-01' });
  await createCertificate(plant, { kind: 'first_aid', expiresOn: '2030-05-02' });
  await launchApp(server, { user: plant.admin, url: '/certificates' });

  await pressControl('Filters');
  await pressControl(/^To:/);
  await enterText('Simulated picker', '2030-05-01');
  await pressControl('Done');

  expect(await screen.findByText('All 1')).toBeOnTheScreen();
  expect(screen.getByText('Electrician')).toBeOnTheScreen();
});
