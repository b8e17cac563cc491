export { InviteScreen as default } from '../../features/plants/invite-screen';
