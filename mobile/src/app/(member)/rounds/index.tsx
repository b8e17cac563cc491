export { RoundListScreen as default } from '../../../features/rounds/round-list-screen';
