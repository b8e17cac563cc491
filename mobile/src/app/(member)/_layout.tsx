export { MemberLayout as default } from '../../features/shell/member-layout';

// A screen that a link opens has the tabs below it.
export const unstable_settings = { anchor: '(tabs)' };
