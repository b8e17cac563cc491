export { JoinPlantScreen as default } from '../features/plants/join-plant-screen';
