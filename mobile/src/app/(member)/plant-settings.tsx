export { PlantSettingsScreen as default } from '../../features/plants/plant-settings-screen';
