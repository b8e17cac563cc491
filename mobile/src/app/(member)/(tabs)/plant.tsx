export { ModuleListScreen as default } from '../../../features/home/module-list-screen';
