import type { AuthProvider } from '../../dev/fakeServer/accountRoutes';
import { SESSION_TOKEN, USER } from '../support/appFixtures';

/** Accepts any e-mail address, without a code, and returns SESSION_TOKEN. */
export class FakeAuth implements AuthProvider {
  private user: typeof USER | undefined;

  signIn(email: string) {
    this.user = { ...USER, email };
    return { token: SESSION_TOKEN, user: this.user };
  }

  signOut() {
    this.user = undefined;
  }

  findUser(token: string) {
    return token === SESSION_TOKEN ? this.user : undefined;
  }
}
