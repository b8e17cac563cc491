import type { RegistrationInput, Session } from '@plant-safety/domain/accounts/account-schema';
import { HttpClient } from './http-client';

/** The client of one signed-in user. */
export class UserClient extends HttpClient {
  readonly id: string;
  readonly name: string;
  readonly email: string;

  constructor(serverUrl: string, { token, user }: Session) {
    super(serverUrl, token);
    this.id = user.id;
    this.name = user.name;
    this.email = user.email;
  }
}

export async function registerUser(serverUrl: string, input: RegistrationInput): Promise<UserClient> {
  return new UserClient(serverUrl, await new HttpClient(serverUrl).post('/auth/register', input));
}

export async function logInUser(serverUrl: string, email: string, password: string): Promise<UserClient> {
  return new UserClient(serverUrl, await new HttpClient(serverUrl).post('/auth/login', { email, password }));
}
