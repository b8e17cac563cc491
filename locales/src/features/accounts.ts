import type { ErrorMessages, MessageTree } from '../message-types';

export const accountMessages = {
  email: ['Email', '邮箱'],
  password: ['Password', '密码'],
  fullName: ['Full name', '姓名'],
  passwordHint: ['At least {{limit}} characters', '至少 {{limit}} 个字符'],
  signIn: {
    title: ['Sign in to Plant Safety', '登录“工厂安全”'],
    text: ['Rounds, permits, hazards and repairs.', '巡检、作业票、隐患与维修。'],
    submit: ['Sign in', '登录'],
    forgotPassword: ['Forgot password?', '忘记密码？'],
    expiredTitle: ['Your session has ended', '登录已失效'],
    expiredText: ['Sign in again. Anything waiting to send is kept.', '请重新登录，待发送的内容已保留。'],
  },
  register: {
    title: ['Create an account', '注册账号'],
    text: ["Next you'll join your plant or create a new one.", '注册后可加入您的工厂，或创建新工厂。'],
    submit: ['Create account', '注册'],
  },
  reset: {
    title: ['Reset password', '重置密码'],
    requestText: [
      "We'll email you a code. A plant admin can also give you one.",
      '我们将通过邮件发送验证码，工厂管理员也可以为您生成。',
    ],
    sendCode: ['Email me a code', '发送验证码'],
    haveCode: ['I already have a code', '我已有验证码'],
    codeText: [
      'Enter the code from your email or your plant admin. It is valid for {{minutes}} minutes.',
      '请输入邮件中或管理员提供的验证码，{{minutes}} 分钟内有效。',
    ],
    code: ['Reset code', '验证码'],
    newPassword: ['New password', '新密码'],
    submit: ['Set password and sign in', '设置密码并登录'],
    requestAgain: ['Get another code', '重新获取验证码'],
  },
  resetMail: {
    subject: ['Your Plant Safety reset code', '工厂安全密码重置验证码'],
    body: [
      'Your reset code is {{code}}. It is valid for {{minutes}} minutes.\n\nIf you did not ask for it, ignore this email.',
      '您的验证码是 {{code}}，{{minutes}} 分钟内有效。\n\n如非本人操作，请忽略此邮件。',
    ],
  },
  server: {
    title: ['Server address', '服务器地址'],
    text: [
      'Your plant admin has this address. It is also in the invite QR code.',
      '请向工厂管理员获取，邀请二维码中也包含此地址。',
    ],
    notSet: ['No server set', '未设置服务器'],
    change: ['Change', '更改'],
  },
  me: {
    title: ['Me', '我的'],
    editName: ['Change name', '修改姓名'],
    language: ['Language', '语言'],
    theme: ['Appearance', '外观'],
    themes: { system: ['Auto', '跟随系统'], light: ['Light', '浅色'], dark: ['Dark', '深色'] },
  },
  signOut: {
    action: ['Sign out', '退出登录'],
    title: ['Sign out?', '退出登录？'],
    text: ["You'll need a connection to sign in again.", '再次登录时需要联网。'],
    unsent_one: [
      '{{count}} item has not been sent. It stays on this phone, and nobody sees it until you sign in here again.',
      '有 {{count}} 项尚未发送。内容会保留在本机，您再次在本机登录前其他人无法看到。',
    ],
    unsent_other: [
      '{{count}} items have not been sent. They stay on this phone, and nobody sees them until you sign in here again.',
      '有 {{count}} 项尚未发送。内容会保留在本机，您再次在本机登录前其他人无法看到。',
    ],
  },
} satisfies MessageTree;

export const accountErrors: ErrorMessages = {
  account_deactivated: ['This account is deactivated. Ask a plant admin.', '该账号已停用，请联系工厂管理员。'],
  duplicate_email: ['This email already has an account.', '该邮箱已注册。'],
  invalid_credentials: ['Email or password is incorrect.', '邮箱或密码不正确。'],
  invalid_reset_code: ['This code is wrong or has expired.', '验证码错误或已过期。'],
  invalid_server_url: ['Enter an address like safety.example.com.', '请输入地址，如 safety.example.com。'],
  mail_failed: ["The email couldn't be sent. Check the address.", '邮件发送失败，请检查邮箱地址。'],
  mail_not_configured: [
    "This server can't send email. A plant admin can give you the code.",
    '此服务器未配置邮件，请向工厂管理员获取验证码或邀请码。',
  ],
  no_session: ['Your session has ended. Sign in again.', '登录已失效，请重新登录。'],
  server_unreachable: ['No Plant Safety server answers at this address.', '无法连接该地址的服务器，请检查后重试。'],
  sign_in_unreachable: ["Can't reach sign-in, try again", '无法连接登录服务，请重试'],
  too_many_attempts: ['Too many attempts. Try again in 15 minutes.', '尝试次数过多，请 15 分钟后再试。'],
};
